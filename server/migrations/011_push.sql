create table push_subscriptions (
  company_id uuid not null,
  -- Ending the session removes its subscription.
  session_id uuid not null references sessions on delete cascade,
  member_id uuid not null,
  platform text not null check (platform in ('web', 'android')),
  endpoint text not null,
  keys jsonb not null,
  primary key (session_id, company_id),
  foreign key (company_id, member_id) references members
);
create index on push_subscriptions (company_id, member_id);
call company_table('push_subscriptions');
comment on column push_subscriptions.keys is '@type { p256dh: string; auth: string }';

create table push_preferences (
  company_id uuid not null,
  member_id uuid not null,
  muted_kinds text[] not null,
  primary key (company_id, member_id),
  foreign key (company_id, member_id) references members
);
call company_table('push_preferences');
comment on column push_preferences.muted_kinds is '@type routes/push.OptionalPushKind[]';
