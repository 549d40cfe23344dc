drop function enqueue_job;

create function enqueue_jobs(name text, payloads json, delay_ms float8, job_key text) returns void
language plpgsql security definer set search_path = '' as $$ begin
  perform graphile_worker.add_jobs(array(
    select (name, payload, null, now() + delay_ms * interval '1 ms', null, job_key, null, null)::graphile_worker.job_spec
    from json_array_elements(payloads) payload));
end $$;
