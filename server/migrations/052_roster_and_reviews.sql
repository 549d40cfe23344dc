-- A shift that was cancelled because its member left, and still needs cover.
alter table shifts add is_vacated boolean not null default false;
create index on shifts (company_id, ends_at) where leave_id is not null or is_vacated;

-- The member's first clock-in that was not rejected.
alter table shifts add clocked_in_at timestamptz;

alter table attendance
  add review text check (review in ('accepted', 'rejected', 'vouched')),
  -- The flags that the review covered. A later flag puts the record up for review again.
  add reviewed_flags text[] not null default '{}';
