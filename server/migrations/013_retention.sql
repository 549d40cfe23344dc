alter table companies add track_retention_days int not null default 180;

create index on media (company_id, created_at) where not claimed;
