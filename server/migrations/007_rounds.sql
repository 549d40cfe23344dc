-- One planned occurrence of a route's schedule.
create table rounds (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  route_id uuid not null,
  post_id uuid not null,
  -- The day on which its schedule's window starts.
  day date not null,
  due_at timestamptz not null,
  late_at timestamptz not null,
  -- A run that starts after this no longer satisfies the round.
  closes_at timestamptz not null,
  point_count int not null,
  run_id uuid,
  is_reminder_sent boolean not null default false,
  is_alert_sent boolean not null default false,
  primary key (company_id, id),
  unique (company_id, route_id, due_at),
  foreign key (company_id, route_id) references routes,
  foreign key (company_id, post_id) references posts,
  foreign key (company_id, run_id) references runs
);
create index on rounds (company_id, day, due_at, id);
create index on rounds (company_id, post_id, due_at);
create index on rounds (company_id, day) include (route_id, post_id, late_at, point_count)
  where run_id is null;
create index on rounds (company_id, route_id) where run_id is null and not is_alert_sent;
call company_table('rounds');
