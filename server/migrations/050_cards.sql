create table card_gateway_keys (
  company_id uuid primary key references companies,
  id uuid not null default gen_random_uuid(),
  created_at timestamptz not null
);
call company_table('card_gateway_keys');

create table cards (
  company_id uuid not null references companies,
  id uuid not null default gen_random_uuid(),
  device_id text not null,
  member_id uuid,
  bound_at timestamptz,
  -- The post whose geofence the card keeps.
  post_id uuid,
  battery int,
  last_seen_at timestamptz,
  -- The fix itself is a track point, so that it is erased under the same rules.
  last_fix_at timestamptz,
  fence_state jsonb,
  primary key (company_id, id),
  unique (company_id, device_id),
  unique (company_id, member_id),
  check ((member_id is null) = (bound_at is null)),
  foreign key (company_id, member_id) references members,
  foreign key (company_id, post_id) references posts
) with (fillfactor = 50);
call company_table('cards', 'select, insert, update');
comment on column cards.fence_state is '@type rules/fence.FenceState';

-- The incident, attendance record or command that an event causes has the event's id.
create table card_events (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  card_id uuid not null,
  type text not null check (type in ('alarm', 'fence_exit', 'fingerprint', 'swipe', 'listen_in', 'intercom')),
  -- Null for an event that the gateway did not send.
  idempotency_key text,
  -- The card's holder at the time.
  member_id uuid,
  requester_id uuid,
  detail text not null default '',
  position jsonb,
  at timestamptz not null,
  received_at timestamptz not null,
  primary key (company_id, id),
  unique (company_id, card_id, type, idempotency_key),
  foreign key (company_id, card_id) references cards,
  foreign key (company_id, member_id) references members,
  foreign key (company_id, requester_id) references members
);
create index on card_events (company_id, card_id, at, id);
call append_only('card_events');
comment on column card_events.position is '@type fields.Position';

create table card_commands (
  company_id uuid not null,
  id uuid not null,
  expires_at timestamptz not null,
  confirmed_at timestamptz,
  primary key (company_id, id),
  foreign key (company_id, id) references card_events
);
create index on card_commands (company_id, expires_at);
call company_table('card_commands', 'select, insert, update');
