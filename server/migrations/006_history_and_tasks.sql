-- One step in the history of any record: an incident, a request, an emergency.
create table history_entries (
  company_id uuid not null references companies,
  id uuid not null default gen_random_uuid(),
  -- Orders entries that have the same time.
  seq bigint generated always as identity,
  record_id uuid not null,
  -- Null for a step that the server took.
  actor_id uuid,
  text text not null,
  params jsonb not null default '{}',
  note text not null default '',
  media_ids uuid[] not null default '{}',
  link text,
  at timestamptz not null,
  received_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, actor_id) references members
);
create index on history_entries (company_id, record_id);
call append_only('history_entries');
comment on column history_entries.text is '@type translate.TextKey';
comment on column history_entries.params is '@type translate.TextParams';

create table tasks (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  title text not null,
  assignee_id uuid not null,
  creator_id uuid not null,
  state text not null default 'todo' check (state in ('todo', 'doing', 'done')),
  -- The record that the task came from, and the path of that record's screen.
  source_id uuid,
  source_link text,
  due_at timestamptz not null,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, assignee_id) references members,
  foreign key (company_id, creator_id) references members
);
create index on tasks (company_id, state, due_at, id);
create index on tasks (company_id, due_at, id) where state in ('todo', 'doing');
create index on tasks (company_id, assignee_id, due_at, id);
create index on tasks (company_id, source_id);
call company_table('tasks', 'select, insert, update');
