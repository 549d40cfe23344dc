-- A member's latest own details. A new submission replaces the row and gets a new id.
create table staff_submissions (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  member_id uuid not null,
  state text not null default 'pending' check (state in ('pending', 'accepted', 'rejected')),
  licence_no text,
  licence_expires_on date,
  address text,
  emergency_contact text,
  id_hash text,
  id_last_four text,
  rejection_reason text,
  submitted_at timestamptz not null,
  primary key (company_id, id),
  unique (company_id, member_id),
  foreign key (company_id, member_id) references members
);
call company_table('staff_submissions');

create table documents (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  title text not null,
  notes text not null,
  file_id uuid not null,
  file_name text not null,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, file_id) references media
);
create index on documents (company_id, created_at, id);
call company_table('documents');

create table transients (
  company_id uuid not null references companies,
  id uuid not null default gen_random_uuid(),
  name text not null,
  id_last4 text not null,
  address text not null,
  notes text not null,
  created_at timestamptz not null,
  primary key (company_id, id)
);
create index on transients (company_id, created_at, id);
call company_table('transients');
