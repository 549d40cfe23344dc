alter table credit_events
  -- Null for an entry that a rule made.
  add issuer_id uuid,
  add note text not null default '',
  add media_ids uuid[] not null default '{}',
  add foreign key (company_id, issuer_id) references members;
create index on credit_events (company_id, at, id);
create index on credit_events (company_id, kind, at, id);

-- A member's answer to a credit event.
create table credit_responses (
  company_id uuid not null,
  credit_event_id uuid not null,
  state text not null check (state in ('acknowledged', 'appealed', 'upheld', 'dismissed')),
  reviewer_id uuid,
  is_self_reviewed boolean not null default false,
  responded_at timestamptz not null,
  primary key (company_id, credit_event_id),
  foreign key (company_id, credit_event_id) references credit_events,
  foreign key (company_id, reviewer_id) references members
);
create index on credit_responses (company_id, reviewer_id) where state = 'appealed';
call company_table('credit_responses', 'select, insert, update');

create table feedback (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  member_id uuid not null,
  kind text not null check (kind in ('praise', 'complaint')),
  text text not null,
  -- Null for an author from outside the company.
  author_id uuid,
  author_name text not null,
  state text not null default 'pending' check (state in ('pending', 'upheld', 'dismissed')),
  reviewer_id uuid not null,
  summary text not null default '',
  is_self_reviewed boolean not null default false,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, member_id) references members,
  foreign key (company_id, author_id) references members,
  foreign key (company_id, reviewer_id) references members
);
create index on feedback (company_id, created_at, id);
create index on feedback (company_id, author_id, created_at, id);
create index on feedback (company_id, reviewer_id) where state = 'pending';
call company_table('feedback', 'select, insert, update (state, reviewer_id, summary, is_self_reviewed)');
