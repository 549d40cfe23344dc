create table checklists (
  company_id uuid not null references companies,
  id uuid not null default gen_random_uuid(),
  name text not null,
  items jsonb not null,
  primary key (company_id, id)
);
call company_table('checklists');
comment on column checklists.items is '@type rules/inspection.ChecklistItem[]';

create table draws (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  creator_id uuid not null,
  planned_on date not null,
  -- The pools, exclusions, count and seed, from which `pairs` can be computed again.
  input jsonb not null,
  pairs jsonb not null,
  created_at timestamptz not null,
  cancel_reason text,
  primary key (company_id, id),
  foreign key (company_id, creator_id) references members
);
create index on draws (company_id, created_at, id);
call company_table('draws', 'select, insert, update (cancel_reason)');
comment on column draws.input is '@type rules/draw.DrawInput';
comment on column draws.pairs is '@type rules/draw.DrawPair[]';

create table inspections (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  inspector_id uuid not null,
  post_id uuid not null,
  planned_on date not null,
  draw_id uuid,
  -- Set on a recheck: the inspection whose failed items it repeats.
  parent_id uuid,
  -- A copy of the checklist, which later edits do not change.
  checklist_name text not null,
  items jsonb not null,
  state text not null default 'planned' check (state in ('planned', 'passed', 'failed', 'cancelled')),
  cancel_reason text,
  answers jsonb not null default '[]',
  failed_titles text[] not null default '{}',
  score int,
  position jsonb,
  distance_m float8,
  -- The members who were on duty at the post at `inspected_at`.
  guard_ids uuid[] not null default '{}',
  -- Who is responsible for the failed items.
  owner_id uuid,
  inspected_at timestamptz,
  primary key (company_id, id),
  foreign key (company_id, inspector_id) references members,
  foreign key (company_id, owner_id) references members,
  foreign key (company_id, post_id) references posts,
  foreign key (company_id, draw_id) references draws,
  foreign key (company_id, parent_id) references inspections
);
create index on inspections (company_id, planned_on, id);
create index on inspections (company_id, inspector_id, planned_on) where state = 'planned';
create index on inspections (company_id, draw_id) where draw_id is not null;
create index on inspections (company_id, inspected_at);
call company_table('inspections', 'select, insert, update');
create trigger fixed_result before update or delete on inspections for each row
  when (old.state <> 'planned') execute function refuse_change();
-- Finds the members whose own post it is.
create index on shifts (company_id, post_id, starts_at);
comment on column inspections.items is '@type rules/inspection.InspectionItem[]';
comment on column inspections.answers is '@type rules/inspection.InspectionAnswer[]';
comment on column inspections.position is '@type fields.Position';
