create table evaluations (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  member_id uuid not null,
  -- The month's first day.
  month date not null,
  -- Where the member had most shifts.
  post_id uuid,
  rates jsonb not null,
  weights jsonb not null,
  total float8,
  rank int not null,
  rater_id uuid,
  published_at timestamptz,
  reward text check (reward in ('proposed', 'granted', 'declined')),
  primary key (company_id, id),
  unique (company_id, member_id, month),
  foreign key (company_id, member_id) references members,
  foreign key (company_id, rater_id) references members,
  foreign key (company_id, post_id) references posts
);
create index on evaluations (company_id, month, rank, id);
create index on evaluations (company_id, month) include (member_id, post_id, total) where published_at is not null;
create index on evaluations (company_id, published_at) where reward = 'proposed';
call company_table('evaluations');
create trigger fixed_result
  before delete or update of member_id, month, post_id, rates, weights, total, rank, rater_id, published_at
  on evaluations for each row when (old.published_at is not null) execute function refuse_change();
comment on column evaluations.rates is '@type rules/evaluation.EvaluationRates';
comment on column evaluations.weights is '@type rules/scoring.EvaluationWeights';
