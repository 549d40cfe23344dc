-- The member's latest approved correction of the clock-in, which overrides `clocked_in_at`.
alter table shifts add corrected_in_at timestamptz;

update shifts set corrected_in_at = correction.starts_at
from (
  select distinct on (company_id, shift_id, requester_id) company_id, shift_id, requester_id, starts_at
  from approvals where kind = 'correction' and state = 'approved' and details->>'type' = 'in'
  order by company_id, shift_id, requester_id, decided_at desc
) correction
where (shifts.company_id, shifts.id, shifts.member_id) = (correction.company_id, shift_id, requester_id);

-- The shifts that can be late or absent.
create index on shifts (company_id, starts_at, id)
where coalesce(corrected_in_at, clocked_in_at, 'infinity') > starts_at;
