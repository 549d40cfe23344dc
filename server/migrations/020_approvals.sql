-- A null column means that the company uses the default.
create table office_settings (
  company_id uuid primary key references companies,
  approvals jsonb,
  scoring jsonb
);
call company_table('office_settings', 'select, insert, update');
comment on column office_settings.approvals is '@type rules/approvals.ApprovalSettings';
comment on column office_settings.scoring is '@type rules/scoring.ScoringRules';

create table approvals (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  requester_id uuid not null,
  kind text not null check (kind in ('leave', 'expense', 'swap', 'overtime', 'correction', 'other')),
  state text not null check (state in ('pending', 'returned', 'approved', 'rejected', 'withdrawn')),
  details jsonb not null,
  reason text not null,
  media_ids uuid[] not null default '{}',
  -- The next six are derived from `details`, for queries. A correction starts and ends at its time.
  starts_at timestamptz,
  ends_at timestamptz,
  shift_id uuid,
  colleague_id uuid,
  amount_minor bigint,
  currency text,
  steps jsonb not null,
  step_index int not null default 0,
  approver_id uuid,
  -- Increases with each decision and resubmission, so that a stale decision is refused.
  version int not null default 1,
  is_self_reviewed boolean not null default false,
  created_at timestamptz not null,
  reminded_at timestamptz,
  decided_at timestamptz,
  primary key (company_id, id),
  foreign key (company_id, requester_id) references members,
  foreign key (company_id, approver_id) references members,
  foreign key (company_id, colleague_id) references members,
  foreign key (company_id, shift_id) references shifts
);
create index on approvals (company_id, created_at, id);
create index on approvals (company_id, requester_id, created_at, id);
create index on approvals (company_id, approver_id, created_at, id) where approver_id is not null;
create index on approvals (company_id, kind, ends_at) where state = 'approved';
create index on approvals (company_id, shift_id) where shift_id is not null;
create index on approvals (company_id, colleague_id) where colleague_id is not null;
call company_table('approvals', 'select, insert, update');
comment on column approvals.details is '@type rules/approvals.ApprovalDetails';
comment on column approvals.steps is '@type rules/approvals.ApprovalStep[]';

create table approval_deciders (
  company_id uuid not null,
  member_id uuid not null,
  approval_id uuid not null,
  primary key (company_id, member_id, approval_id),
  foreign key (company_id, member_id) references members,
  foreign key (company_id, approval_id) references approvals
);
call append_only('approval_deciders');

-- The approved leave that uncovers the shift.
alter table shifts add leave_id uuid, add foreign key (company_id, leave_id) references approvals;
