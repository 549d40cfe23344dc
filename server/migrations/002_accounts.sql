create table accounts (
  id uuid primary key default gen_random_uuid(),
  email text unique,
  phone text unique,
  created_at timestamptz not null,
  check (email is not null or phone is not null)
);

create table one_time_codes (
  purpose text not null,
  contact text not null,
  code_hash text not null,
  tries int not null,
  expires_at timestamptz not null,
  primary key (purpose, contact)
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts on delete cascade,
  generation int not null default 0,
  expires_at timestamptz not null
);
create index on sessions (account_id);
grant select, insert, update, delete on accounts, one_time_codes, sessions to watchround_app;

create table companies (
  id uuid primary key,
  name text not null,
  licence_no text not null,
  time_zone text not null,
  is_association boolean not null default false,
  created_at timestamptz not null
);
alter table companies enable row level security;
create policy company on companies using (id = (select current_company()));
grant select, insert, update on companies to watchround_app;

create table members (
  company_id uuid not null references companies,
  id uuid not null default gen_random_uuid(),
  account_id uuid references accounts on delete set null,
  role text not null check (role in ('guard', 'supervisor', 'admin', 'gate', 'editor')),
  status text not null default 'active' check (status in ('active', 'left')),
  name text not null,
  phone text,
  email text,
  language text not null check (language in ('en', 'zh-CN')),
  hired_on date not null,
  face_consent boolean,
  track_consent boolean,
  -- When an invite last joined this record to an account after it had already had one.
  rejoined_at timestamptz,
  primary key (company_id, id)
);
create unique index on members (account_id) where status = 'active';
create index on members (company_id, status, name, id);
create index on members (company_id, role) where status = 'active';
call company_table('members', 'select, insert, update');

create table invites (
  company_id uuid not null references companies,
  id uuid not null default gen_random_uuid(),
  code_hash text not null,
  name text not null,
  role text not null check (role in ('guard', 'supervisor', 'admin', 'gate', 'editor')),
  member_id uuid,
  expires_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, member_id) references members
);
create index on invites (code_hash);
call company_table('invites');

create function membership_of(account uuid) returns table (id uuid, company_id uuid)
language sql stable security definer set search_path = '' as $$
  select id, company_id from public.members where account_id = account and status = 'active'
$$;

create function company_of_invite(hash text) returns uuid
language sql stable security definer set search_path = '' as $$
  select company_id from public.invites where code_hash = hash
$$;

create table audit_entries (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  actor_id uuid not null,
  text text not null,
  params jsonb not null,
  at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, actor_id) references members
);
create index on audit_entries (company_id, at, id);
call append_only('audit_entries');

create table notices (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  member_id uuid not null,
  text text not null,
  params jsonb not null,
  link text not null,
  created_at timestamptz not null,
  read_at timestamptz,
  primary key (company_id, id),
  foreign key (company_id, member_id) references members
);
create index on notices (company_id, member_id, created_at, id);
create index on notices (company_id, member_id, link) where read_at is null;
call company_table('notices');

create table media (
  company_id uuid not null,
  id uuid not null,
  uploader_id uuid not null,
  kind text not null check (kind in ('photo', 'voice', 'video', 'pdf', 'document')),
  claimed boolean not null,
  created_at timestamptz not null,
  -- The rest is null until the file arrives, which may be after the record that names it.
  stored_at timestamptz,
  content_type text,
  bytes int,
  sha256 text,
  seconds real,
  waiting_job jsonb,
  primary key (company_id, id),
  foreign key (company_id, uploader_id) references members
);
call company_table('media');

create table face_templates (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  member_id uuid not null,
  photo_id uuid not null,
  model text not null,
  embedding real[] not null,
  created_at timestamptz not null,
  primary key (company_id, id),
  unique (company_id, photo_id),
  foreign key (company_id, member_id) references members,
  foreign key (company_id, photo_id) references media
);
create index on face_templates (company_id, member_id);
call company_table('face_templates');

comment on column audit_entries.text is '@type translate.TextKey';
comment on column audit_entries.params is '@type translate.TextParams';
comment on column notices.text is '@type translate.TextKey';
comment on column notices.params is '@type translate.TextParams';
comment on column media.waiting_job is '@type { name: string; payload: object }';
