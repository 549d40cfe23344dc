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
  schedules jsonb not null default '[]',
  -- Rounds have been stored up to this time.
  planned_until timestamptz,
  primary key (company_id, id),
  foreign key (company_id, post_id) references posts
);
create index on routes (company_id, name, id);
create index on routes (company_id, post_id);
call company_table('routes', 'select, insert, update');
comment on column routes.schedules is '@type routes/patrolRoutes.Schedule[]';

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
  instructions text not null default '',
  method text not null default 'qr' check (method in ('qr', 'face', 'either')),
  is_indoor boolean not null default false,
  requires_photo boolean not null default false,
  questions jsonb not null default '[]',
  primary key (company_id, route_id, version, id),
  foreign key (company_id, route_id) references routes
);
call append_only('checkpoints');
comment on column checkpoints.questions is '@type routes/patrolRoutes.Question[]';

create table runs (
  company_id uuid not null,
  id uuid not null,
  route_id uuid not null,
  version int not null,
  -- Copied at the start, so that editing the route does not change the run.
  route_name text not null,
  post_id uuid not null,
  member_id uuid not null,
  -- The day of its round or shift, in the company's zone.
  day date not null,
  -- Null if it satisfied no planned round.
  is_on_time boolean,
  started_at timestamptz not null,
  received_at timestamptz not null,
  point_count int not null,
  -- When and why the guard ended it.
  stopped_at timestamptz,
  end_reason text not null default '',
  -- The remaining columns are derived from the above and from its scans.
  state text not null check (state in ('running', 'done', 'abandoned')),
  ended_at timestamptz,
  hit_count int not null default 0,
  missed_checkpoint_ids uuid[] not null default '{}',
  flags text[] not null default '{}',
  primary key (company_id, id),
  foreign key (company_id, route_id) references routes,
  foreign key (company_id, post_id) references posts,
  foreign key (company_id, member_id) references members
);
create index on runs (company_id, started_at, id);
create index on runs (company_id, member_id, started_at, id);
create index on runs (company_id, post_id, started_at, id);
create index on runs (company_id, route_id, started_at, id);
create index on runs (company_id, started_at, id) where flags <> '{}';
-- Statistics read only these two indexes.
create index on runs (company_id, day)
  include (post_id, route_id, member_id, point_count, hit_count, is_on_time) where state <> 'running';
create index on runs (company_id, day)
  include (route_id, missed_checkpoint_ids) where missed_checkpoint_ids <> '{}';
call company_table('runs', 'select, insert, update');
comment on column runs.flags is '@type rules/run.RunFlag[]';

create table scans (
  company_id uuid not null,
  id uuid not null,
  run_id uuid not null,
  checkpoint_id uuid,
  method text not null check (method in ('qr', 'face')),
  at timestamptz not null,
  received_at timestamptz not null,
  position jsonb,
  last_fix jsonb,
  selfie_id uuid,
  face text check (face in ('match', 'doubtful', 'mismatch', 'not_enrolled', 'no_face')),
  answers boolean[] not null default '{}',
  note text not null default '',
  photo_id uuid,
  primary key (company_id, id),
  foreign key (company_id, run_id) references runs,
  foreign key (company_id, selfie_id) references media,
  foreign key (company_id, photo_id) references media
);
create index on scans (company_id, run_id);
call company_table('scans', 'select, insert, update (face)');
comment on column scans.position is '@type fields.Position';
comment on column scans.answers is '@type boolean[]';
comment on column scans.last_fix is '@type rules/checkpoint.LastFix';

create table run_excuses (
  company_id uuid not null,
  run_id uuid not null,
  checkpoint_id uuid not null,
  excuser_id uuid not null,
  reason text not null,
  at timestamptz not null,
  primary key (company_id, run_id, checkpoint_id),
  foreign key (company_id, run_id) references runs,
  foreign key (company_id, excuser_id) references members
);
call append_only('run_excuses');

-- A moment at which a member was called to an emergency. It names no run, since that may sync later.
create table patrol_releases (
  company_id uuid not null,
  member_id uuid not null,
  at timestamptz not null,
  primary key (company_id, member_id, at),
  foreign key (company_id, member_id) references members
);
call append_only('patrol_releases');
