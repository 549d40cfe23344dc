-- The plan that `plan` was copied from. It has no foreign key, because a plan can be deleted.
alter table emergencies add plan_id uuid;

-- A step that was not done when its plan was replaced. The row stays, so that a queued tick finds it.
alter table emergency_steps add is_withdrawn boolean not null default false;
