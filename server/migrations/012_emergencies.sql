create table emergency_plans (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  title text not null,
  file_id uuid,
  category_ids uuid[] not null,
  steps jsonb not null,
  contacts jsonb not null,
  primary key (company_id, id),
  foreign key (company_id) references companies,
  foreign key (company_id, file_id) references media
);
call company_table('emergency_plans');
comment on column emergency_plans.steps is '@type routes/plans.PlanStep[]';
comment on column emergency_plans.contacts is '@type routes/plans.PlanContact[]';

create table emergencies (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  -- The first report. The category, post and location are its.
  incident_id uuid not null,
  level int not null check (level between 1 and 4),
  is_drill boolean not null,
  commander_id uuid not null,
  -- Offered command, and has not answered yet.
  successor_id uuid,
  -- A copy, so that editing the plan does not change this emergency.
  plan jsonb,
  started_at timestamptz not null,
  resolved_at timestamptz,
  final_roll_call jsonb,
  primary key (company_id, id),
  foreign key (company_id, incident_id) references incidents,
  foreign key (company_id, commander_id) references members,
  foreign key (company_id, successor_id) references members
);
create index on emergencies (company_id, started_at, id);
create index on emergencies (company_id) where resolved_at is null;
call company_table('emergencies', 'select, insert, update');
comment on column emergencies.final_roll_call is '@type routes/emergencies.RollCallEntry[]';
comment on column emergencies.plan is
  '@type { title: string; fileId: string | null; contacts: routes/plans.PlanContact[] }';

create table emergency_incidents (
  company_id uuid not null,
  incident_id uuid not null,
  emergency_id uuid not null,
  primary key (company_id, incident_id, emergency_id),
  foreign key (company_id, incident_id) references incidents,
  foreign key (company_id, emergency_id) references emergencies
);
create index on emergency_incidents (company_id, emergency_id);
call company_table('emergency_incidents', 'select, insert');

create table emergency_responders (
  company_id uuid not null,
  emergency_id uuid not null,
  member_id uuid not null,
  state text not null
    check (state in ('called', 'accepted', 'en_route', 'on_scene', 'declined', 'released')),
  called_at timestamptz not null,
  -- When the call is next repeated. Null once it is answered.
  recall_at timestamptz,
  answered_at timestamptz,
  arrived_at timestamptz,
  primary key (company_id, emergency_id, member_id),
  foreign key (company_id, emergency_id) references emergencies,
  foreign key (company_id, member_id) references members
);
create index on emergency_responders (company_id, member_id);
call company_table('emergency_responders', 'select, insert, update');

create table emergency_steps (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  seq bigint generated always as identity,
  emergency_id uuid not null,
  text text not null,
  role text check (role in ('guard', 'gate', 'supervisor', 'admin')),
  assignee_id uuid,
  due_at timestamptz not null,
  done_at timestamptz,
  primary key (company_id, id),
  foreign key (company_id, emergency_id) references emergencies,
  foreign key (company_id, assignee_id) references members
);
create index on emergency_steps (company_id, emergency_id);
call company_table('emergency_steps', 'select, insert, update');

create table emergency_orders (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  seq bigint generated always as identity,
  emergency_id uuid not null,
  text text not null,
  issued_at timestamptz not null,
  reader_ids uuid[] not null default '{}',
  primary key (company_id, id),
  foreign key (company_id, emergency_id) references emergencies
);
create index on emergency_orders (company_id, emergency_id);
call company_table('emergency_orders', 'select, insert, update (reader_ids)');

-- One row for each member or visitor who has been accounted for.
create table roll_call_marks (
  company_id uuid not null,
  emergency_id uuid not null,
  person_id uuid not null,
  primary key (company_id, emergency_id, person_id),
  foreign key (company_id, emergency_id) references emergencies
);
call company_table('roll_call_marks');
