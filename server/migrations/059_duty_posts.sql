-- Copied from the span's clock-in or run, so that one index finds who is on duty at a post.
alter table duty_spans
  add column post_id uuid,
  add column received_at timestamptz,
  add foreign key (company_id, post_id) references posts;

update duty_spans set post_id = origin.post_id, received_at = origin.received_at
from (
  select company_id, id, post_id, received_at from attendance
  union all select company_id, id, post_id, received_at from runs
) origin
where origin.company_id = duty_spans.company_id and origin.id = duty_spans.id;
update duty_spans set received_at = starts_at where received_at is null;

alter table duty_spans alter column received_at set not null;
create index on duty_spans (company_id, post_id, ends_at);
