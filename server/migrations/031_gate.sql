-- One row per visit.
create table visitors (
  company_id uuid not null,
  id uuid not null,
  post_id uuid not null,
  operator_id uuid not null,
  name text not null,
  id_last4 text not null,
  host text not null,
  purpose text not null,
  -- Stored, since case folding on each search dominates the time for a busy post.
  search_text text generated always as (lower(name || ' ' || host || ' ' || id_last4)) stored,
  photo_id uuid,
  has_face_consent boolean not null,
  face_model text,
  embedding real[],
  in_at timestamptz not null,
  out_at timestamptz,
  is_flagged boolean not null default false,
  primary key (company_id, id),
  check (has_face_consent or embedding is null),
  foreign key (company_id, post_id) references posts,
  foreign key (company_id, operator_id) references members,
  -- The photo is claimed after the insert, which detects a repeated check-in.
  foreign key (company_id, photo_id) references media initially deferred
);
create index on visitors (company_id, post_id, in_at, id);
create index on visitors (company_id, post_id, out_at);
call company_table('visitors', 'select, insert, update');

create table gate_units (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  post_id uuid not null,
  name text not null,
  -- Null once the pairing code has been used.
  code_hash text,
  code_expires_at timestamptz not null,
  paired_at timestamptz,
  primary key (company_id, id),
  foreign key (company_id, post_id) references posts
);
create index on gate_units (code_hash);
create index on gate_units (company_id, name, id);
call company_table('gate_units');

create function company_of_pairing_code(hash text) returns uuid
language sql stable security definer set search_path = '' as $$
  select company_id from public.gate_units where code_hash = hash
$$;
