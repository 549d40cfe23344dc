alter table posts add column is_retired boolean not null default false;
