create table credit_events (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  member_id uuid not null,
  kind text not null check (kind in ('reward', 'penalty', 'inspection', 'complaint', 'patrol')),
  delta int not null,
  -- What it is for. One cause is charged once and reversed at most once.
  cause text not null,
  is_reversal boolean not null,
  text text not null,
  params jsonb not null,
  link text not null,
  at timestamptz not null,
  primary key (company_id, id),
  unique (company_id, member_id, cause, is_reversal),
  foreign key (company_id, member_id) references members
);
create index on credit_events (company_id, member_id, at, id);
call append_only('credit_events');
comment on column credit_events.text is '@type translate.TextKey';
comment on column credit_events.params is '@type translate.TextParams';

create table routes (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  post_id uuid not null,
  name text not null,
  version int not null,
  primary key (company_id, id),
  foreign key (company_id, post_id) references posts
);
create index on routes (company_id, name, id);
create index on routes (company_id, post_id);
call company_table('routes', 'select, insert, update');

-- A checkpoint as it stands in one version of its route. Its id stays the same across versions.
create table checkpoints (
  company_id uuid not null,
  route_id uuid not null,
  version int not null,
  id uuid not null,
  seq int not null,
  name text not null,
  lat float8 not null,
  lng float8 not null,
  code text not null,
  code_hash text not null,
  primary key (company_id, route_id, version, id),
  foreign key (company_id, route_id) references routes
);
call append_only('checkpoints');

create table runs (
  company_id uuid not null,
  id uuid not null,
  route_id uuid not null,
  version int not null,
  member_id uuid not null,
  state text not null check (state in ('running', 'done')),
  started_at timestamptz not null,
  ended_at timestamptz,
  received_at timestamptz not null,
  point_count int not null,
  hit_count int not null default 0,
  primary key (company_id, id),
  foreign key (company_id, route_id) references routes,
  foreign key (company_id, member_id) references members
);
create index on runs (company_id, started_at, id);
create index on runs (company_id, member_id, started_at, id);
call company_table('runs', 'select, insert, update');

create table scans (
  company_id uuid not null,
  id uuid not null,
  run_id uuid not null,
  checkpoint_id uuid,
  outcome text not null
    check (outcome in ('hit', 'too_far', 'no_position', 'already_done', 'wrong_route')),
  at timestamptz not null,
  received_at timestamptz not null,
  position jsonb,
  distance_m float8,
  primary key (company_id, id),
  foreign key (company_id, run_id) references runs
);
create index on scans (company_id, run_id);
call company_table('scans', 'select, insert');
comment on column scans.position is '@type fields.Position';
