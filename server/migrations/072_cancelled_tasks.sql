-- A cancelled task keeps its state, which records how far the work got.
alter table tasks add cancelled_at timestamptz;

drop index tasks_company_id_due_at_id_idx;
create index on tasks (company_id, due_at, id) where state in ('todo', 'doing') and cancelled_at is null;
create index on tasks (company_id, due_at, id) where cancelled_at is not null;
