alter table rounds
  add excused_at timestamptz,
  add excuser_id uuid,
  add excuse_reason text,
  -- The excuser was on the round's shift, and the company had nobody else to decide.
  add is_self_excused boolean not null default false,
  add foreign key (company_id, excuser_id) references members,
  add check (num_nulls(excused_at, excuser_id, excuse_reason) in (0, 3));

drop index rounds_company_id_day_route_id_post_id_late_at_point_count_idx;
create index on rounds (company_id, day) include (route_id, post_id, late_at, point_count, excused_at)
  where run_id is null;
