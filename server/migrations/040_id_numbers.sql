-- The number itself is never stored.
create table id_numbers (
  company_id uuid not null,
  member_id uuid not null,
  hash text not null,
  last_four text not null,
  updated_at timestamptz not null,
  primary key (company_id, member_id),
  unique (company_id, hash) deferrable,
  foreign key (company_id, member_id) references members
);
call company_table('id_numbers');
