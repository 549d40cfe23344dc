create table incidents (
  company_id uuid not null,
  id uuid not null,
  reporter_id uuid not null,
  post_id uuid,
  category text not null check (category in
    ('intrusion', 'theft', 'fire', 'medical', 'damage', 'disturbance', 'hazard', 'other')),
  note text not null,
  media_ids uuid[] not null,
  position jsonb,
  place jsonb,
  state text not null default 'open' check (state in ('open', 'handling', 'closed')),
  reported_at timestamptz not null,
  received_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, reporter_id) references members,
  foreign key (company_id, post_id) references posts
);
create index on incidents (company_id, reported_at, id);
create index on incidents (company_id, state, reported_at, id);
create index on incidents (company_id, reporter_id, reported_at, id);
call company_table('incidents', 'select, insert, update (state)');
comment on column incidents.position is '@type fields.Position';
comment on column incidents.place is '@type fields.Place';
