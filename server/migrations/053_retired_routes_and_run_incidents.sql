alter table routes add column is_retired boolean not null default false;

create index on incidents (company_id, run_id) where run_id is not null;
