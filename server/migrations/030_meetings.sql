-- A WebRTC room. Its meeting or call has the same id.
create table rooms (
  company_id uuid not null references companies,
  id uuid not null default gen_random_uuid(),
  roster_version int not null default 0,
  -- Participants whose unexpired tickets must be refused.
  removed_ids uuid[] not null default '{}',
  end_reason text check (end_reason in ('ended', 'declined', 'missed', 'busy')),
  primary key (company_id, id)
);
call company_table('rooms', 'select, insert, update');

-- One row per socket, so a rejoin adds a row.
create table room_connections (
  company_id uuid not null,
  id uuid not null,
  room_id uuid not null,
  -- A member or a device.
  participant_id uuid not null,
  name text not null,
  state jsonb not null,
  joined_at timestamptz not null,
  seen_at timestamptz not null,
  close_reason text,
  primary key (company_id, id),
  foreign key (company_id, room_id) references rooms
);
create index on room_connections (company_id, room_id);
create index on room_connections (company_id, participant_id) where close_reason is null;
call company_table('room_connections', 'select, insert, update');
comment on column room_connections.state is '@type rooms.ParticipantState';
comment on column room_connections.close_reason is '@type rooms.RoomCloseReason';

create table cameras (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  post_id uuid not null,
  name text not null,
  -- Part of the MediaMTX path. It changes with the secret, so a connected publisher loses its viewers.
  stream_id uuid not null,
  secret_hash text not null,
  primary key (company_id, id),
  unique (company_id, stream_id),
  foreign key (company_id, post_id) references posts
);
create index on cameras (company_id, name, id);
call company_table('cameras');

create table meetings (
  company_id uuid not null,
  id uuid not null,
  series_id uuid not null,
  series_index int not null,
  is_weekly boolean not null,
  host_id uuid not null,
  title text not null,
  agenda text not null,
  files jsonb not null,
  starts_at timestamptz not null,
  duration_minutes int not null,
  state text not null default 'scheduled' check (state in ('scheduled', 'ended', 'cancelled')),
  -- The iCalendar SEQUENCE.
  revision int not null default 0,
  minutes text not null default '',
  camera_id uuid,
  primary key (company_id, id),
  unique (company_id, series_id, series_index),
  foreign key (company_id, id) references rooms,
  foreign key (company_id, host_id) references members,
  foreign key (company_id, camera_id) references cameras on delete set null (camera_id)
);
create index on meetings (company_id, starts_at, id);
call company_table('meetings', 'select, insert, update');
comment on column meetings.files is '@type routes/meetings.MeetingFile[]';

create table meeting_invitations (
  company_id uuid not null,
  meeting_id uuid not null,
  member_id uuid not null,
  response text not null check (response in ('pending', 'accepted', 'declined')),
  primary key (company_id, meeting_id, member_id),
  foreign key (company_id, meeting_id) references meetings,
  foreign key (company_id, member_id) references members
);
create index on meeting_invitations (company_id, member_id, response);
call company_table('meeting_invitations');

create table meeting_messages (
  company_id uuid not null,
  id uuid not null,
  seq bigint generated always as identity,
  meeting_id uuid not null,
  author_id uuid not null,
  text text not null,
  at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, meeting_id) references meetings,
  foreign key (company_id, author_id) references members
);
create index on meeting_messages (company_id, meeting_id, seq, id);
call append_only('meeting_messages');

create table calls (
  company_id uuid not null,
  id uuid not null,
  kind text not null check (kind in ('voice', 'video')),
  -- A member or a device.
  caller_id uuid not null,
  caller_name text not null,
  -- The members for whom it rings; after the answer, only the one who answered.
  callee_ids uuid[] not null,
  state text not null check (state in ('ringing', 'active', 'ended', 'declined', 'missed', 'busy')),
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, id) references rooms
);
create index on calls (company_id, state);
call company_table('calls', 'select, insert, update');
