create table handover_notes (
  company_id uuid not null,
  -- The id of the clock-out.
  id uuid not null,
  post_id uuid not null,
  author_id uuid not null,
  note text not null,
  at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, id) references attendance,
  foreign key (company_id, post_id) references posts,
  foreign key (company_id, author_id) references members
);
create index on handover_notes (company_id, post_id, at);
call append_only('handover_notes');
