-- An alarm has the id of its incident.
create table alarms (
  company_id uuid not null,
  id uuid not null,
  kind text not null check (kind in ('sos', 'check_call', 'critical_incident', 'card_alarm', 'fence_exit')),
  member_id uuid,
  raised_at timestamptz not null,
  -- Null once the alarm is acknowledged or withdrawn.
  escalates_at timestamptz,
  escalation_count int not null default 0,
  acknowledged_at timestamptz,
  acknowledger_id uuid,
  withdrawn_at timestamptz,
  primary key (company_id, id),
  foreign key (company_id, id) references incidents,
  foreign key (company_id, member_id) references members,
  foreign key (company_id, acknowledger_id) references members
);
create index on alarms (company_id, raised_at, id);
create index on alarms (company_id, member_id, raised_at);
create index on alarms (company_id, raised_at) where escalates_at is not null;
call company_table('alarms', 'select, insert, update');

create table alarm_settings (
  company_id uuid primary key references companies,
  escalation_seconds int not null
);
call company_table('alarm_settings');

-- One attempt to send an SMS or a mail about an alarm or an emergency.
create table alert_attempts (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  record_id uuid not null,
  member_id uuid not null,
  channel text not null check (channel in ('email', 'phone')),
  is_sent boolean not null,
  at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, member_id) references members
);
create index on alert_attempts (company_id, record_id, at, id);
call append_only('alert_attempts');

create table check_call_schedules (
  company_id uuid not null,
  post_id uuid not null,
  interval_minutes int not null,
  changed_at timestamptz not null,
  primary key (company_id, post_id),
  foreign key (company_id, post_id) references posts
);
call company_table('check_call_schedules');

create table check_calls (
  company_id uuid not null,
  member_id uuid not null,
  -- The last confirmation or missed call, from which the next interval runs.
  restarted_at timestamptz,
  reminded_at timestamptz,
  primary key (company_id, member_id),
  foreign key (company_id, member_id) references members
);
call company_table('check_calls');
