create table incident_categories (
  company_id uuid not null references companies,
  id uuid not null default gen_random_uuid(),
  seq bigint generated always as identity,
  -- A built-in category has a key, whose label is translated. A custom or renamed one has a name.
  key text,
  name text,
  is_retired boolean not null default false,
  primary key (company_id, id),
  unique (company_id, key),
  check (num_nonnulls(key, name) > 0)
);
call company_table('incident_categories', 'select, insert, update (name, is_retired)');
comment on column incident_categories.key is '@type rules/incident.CategoryKey';

create function add_default_incident_categories(company uuid) returns void language sql
begin atomic
  insert into incident_categories (company_id, key)
  select company, unnest(array[
    'intrusion', 'theft', 'fire', 'medical', 'damage', 'disturbance', 'hazard', 'other',
    'failed_check', 'sos', 'check_call', 'card_alarm', 'fence_exit']);
end;

create function initialize_incident_categories() returns trigger language plpgsql as $$
begin
  perform add_default_incident_categories(new.id);
  return null;
end $$;
create trigger initialize_incident_categories after insert on companies
  for each row execute function initialize_incident_categories();

create table incidents (
  company_id uuid not null,
  id uuid not null,
  number int not null,
  -- Null for an alarm from a card that is bound to nobody.
  reporter_id uuid,
  post_id uuid,
  run_id uuid,
  category_id uuid not null,
  -- The category's name at the time of the report. Null for a built-in label.
  category_name text,
  severity text not null check (severity in ('low', 'medium', 'high', 'critical')),
  note text not null default '',
  location_note text not null default '',
  media_ids uuid[] not null default '{}',
  position jsonb,
  place jsonb,
  occurred_at timestamptz not null,
  reported_at timestamptz not null,
  received_at timestamptz not null,
  state text not null default 'open' check (state in ('open', 'handling', 'closed')),
  acknowledged_at timestamptz,
  closed_at timestamptz,
  outcome text,
  -- The incident that this one duplicates.
  original_id uuid,
  primary key (company_id, id),
  unique (company_id, number),
  foreign key (company_id, reporter_id) references members,
  foreign key (company_id, post_id) references posts,
  foreign key (company_id, run_id) references runs,
  foreign key (company_id, category_id) references incident_categories,
  foreign key (company_id, original_id) references incidents
);
create index on incidents (company_id, reported_at, id);
create index on incidents (company_id, state, reported_at, id);
create index on incidents (company_id, reporter_id, reported_at, id);
create index on incidents (company_id, post_id, reported_at, id);
create index on incidents (company_id, original_id) where original_id is not null;
-- The columns of the first report cannot be updated.
call company_table('incidents',
  'select, insert, update (state, acknowledged_at, closed_at, outcome, original_id)');
comment on column incidents.position is '@type fields.Position';
comment on column incidents.place is '@type fields.Place';
