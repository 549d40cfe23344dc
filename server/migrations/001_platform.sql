-- Superusers and table owners bypass row-level security, so all work is done as one of these roles.
do $$
declare
  role_name text;
begin
  foreach role_name in array '{watchround_app, watchround_ingest}'::text[] loop
    if not exists (select from pg_roles where rolname = role_name) then
      execute format('create role %I nologin', role_name);
    end if;
    if not pg_has_role(role_name, 'usage') then
      execute format('grant %I to current_user', role_name);
    end if;
  end loop;
exception when duplicate_object or unique_violation then
  null; -- Roles belong to the cluster: another database is being migrated at this moment.
end $$;

create function current_company() returns uuid language sql stable parallel safe
  return nullif(current_setting('watchround.company', true), '')::uuid;

-- Confines a table to the transaction's company. A table granted only 'select, insert' is
-- append-only for the server; append_only() below makes it so for its owner too.
create procedure company_table(target regclass, allowed text default 'select, insert, update, delete')
language plpgsql as $$ begin
  execute format('alter table %s alter company_id set default current_company()', target);
  execute format('alter table %s enable row level security', target);
  execute format('create policy company on %s using (company_id = (select current_company()))', target);
  execute format('grant %s on %s to watchround_app', allowed, target);
end $$;

create function refuse_change() returns trigger language plpgsql as $$ begin
  raise exception '% cannot be changed this way', tg_table_name using errcode = 'insufficient_privilege';
end $$;

create procedure append_only(target regclass) language plpgsql as $$ begin
  call company_table(target, 'select, insert');
  execute format(
    'create trigger append_only before update or delete or truncate on %s execute function refuse_change()',
    target);
end $$;

-- The queue's tables belong to its owner, so jobs are added on the owner's behalf.
create function enqueue_job(name text, payload json, delay_ms float8, job_key text) returns void
language plpgsql security definer set search_path = '' as $$ begin
  perform graphile_worker.add_job(
    name, payload, run_at => now() + delay_ms * interval '1 ms', job_key => job_key);
end $$;

create table job_runners (
  id text primary key,
  seen_at timestamptz not null
);

create table throttles (
  key text primary key,
  count int not null,
  resets_at timestamptz not null
);
create index on throttles (resets_at);
grant select, insert, update, delete on throttles to watchround_app;
