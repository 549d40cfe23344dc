create table tenders (
  company_id uuid not null references companies,
  id uuid not null default gen_random_uuid(),
  state text not null default 'draft' check (state in ('draft', 'published', 'withdrawn')),
  kind text not null check (kind in ('notice', 'award', 'preview')),
  title text not null,
  region text not null,
  body text not null,
  -- Title, region and body after normalizeSearchText.
  search_text text not null,
  -- A copy, because readers cannot select the publisher's row in companies.
  publisher_name text not null,
  published_at timestamptz,
  created_at timestamptz not null,
  primary key (company_id, id)
);
create index on tenders (id);
create index on tenders (published_at, id) where state = 'published';
create index on tenders (company_id, created_at, id) where state <> 'published';
call company_table('tenders', 'select, insert, update');
-- For select only: the policy "company" still confines every write to the publisher.
create policy published on tenders for select
  using (state = 'published' and (select current_company()) is not null);

create table tender_subscriptions (
  company_id uuid not null,
  member_id uuid not null,
  keywords text[] not null,
  primary key (company_id, member_id),
  foreign key (company_id, member_id) references members
);
call company_table('tender_subscriptions', 'select, insert, update');

-- The primary key limits each subscriber to one notification per tender.
create table tender_notifications (
  company_id uuid not null,
  -- No foreign key: the tender usually belongs to another company.
  tender_id uuid not null,
  member_id uuid not null,
  primary key (company_id, tender_id, member_id),
  foreign key (company_id, member_id) references members
);
call company_table('tender_notifications', 'select, insert');

create function list_subscriber_companies() returns table (company_id uuid)
language sql stable security definer set search_path = '' as $$
  select distinct company_id from public.tender_subscriptions where keywords <> '{}'
$$;

create table articles (
  company_id uuid not null references companies,
  id uuid not null default gen_random_uuid(),
  state text not null default 'draft' check (state in ('draft', 'published', 'withdrawn')),
  section text not null check (section in ('culture', 'news', 'library')),
  title text not null,
  body text not null,
  file_id uuid,
  file_name text not null,
  publisher_name text not null,
  published_at timestamptz,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, file_id) references media
);
create index on articles (id);
create index on articles (section, published_at, id) where state = 'published';
create index on articles (company_id, created_at, id) where state <> 'published';
call company_table('articles', 'select, insert, update');
create policy published on articles for select
  using (state = 'published' and (select current_company()) is not null);

create function get_published_file(article uuid) returns table (company_id uuid, file_id uuid)
language sql stable security definer set search_path = '' as $$
  select company_id, file_id from public.articles
  where id = article and state = 'published' and file_id is not null
$$;
