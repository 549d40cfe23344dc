create table issues (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  title text not null,
  description text not null,
  priority text not null check (priority in ('low', 'normal', 'high', 'urgent')),
  post_id uuid,
  owner_id uuid not null,
  creator_id uuid not null,
  state text not null default 'open' check (state in ('open', 'in_progress', 'resolved')),
  progress int not null default 0,
  due_on date not null,
  result text not null default '',
  source_id uuid,
  source_link text,
  -- The `seq` of the thread's latest post.
  post_count int not null default 0,
  created_at timestamptz not null,
  resolved_at timestamptz,
  reminded_on date,
  primary key (company_id, id),
  foreign key (company_id, post_id) references posts,
  foreign key (company_id, owner_id) references members,
  foreign key (company_id, creator_id) references members
);
create index on issues (company_id, state, due_on, id);
create index on issues (company_id, resolved_at, id);
create index on issues (company_id, owner_id, due_on);
call company_table('issues', 'select, insert, update');

create table issue_members (
  company_id uuid not null,
  issue_id uuid not null,
  member_id uuid not null,
  read_seq int not null default 0,
  primary key (company_id, issue_id, member_id),
  foreign key (company_id, issue_id) references issues,
  foreign key (company_id, member_id) references members
);
create index on issue_members (company_id, member_id);
call company_table('issue_members');

create table issue_posts (
  company_id uuid not null,
  id uuid not null,
  issue_id uuid not null,
  seq int not null,
  author_id uuid not null,
  text text not null,
  reply_to_id uuid,
  mention_ids uuid[] not null,
  at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, issue_id) references issues,
  foreign key (company_id, author_id) references members,
  foreign key (company_id, reply_to_id) references issue_posts
);
create index on issue_posts (company_id, issue_id, seq, id) include (author_id);
call append_only('issue_posts');

create table hidden_issue_posts (
  company_id uuid not null,
  issue_post_id uuid not null,
  hidden_at timestamptz not null,
  primary key (company_id, issue_post_id),
  foreign key (company_id, issue_post_id) references issue_posts
);
call append_only('hidden_issue_posts');

-- These rows cannot be deleted, so their foreign key keeps the media rows for good.
create table issue_media (
  company_id uuid not null,
  media_id uuid not null,
  issue_post_id uuid not null,
  seq int not null,
  primary key (company_id, media_id),
  foreign key (company_id, media_id) references media,
  foreign key (company_id, issue_post_id) references issue_posts
);
create index on issue_media (company_id, issue_post_id);
call append_only('issue_media');

create trigger fixed_provenance before update on media for each row
  when (old.sha256 is not null and
    (old.sha256, old.uploader_id, old.stored_at) is distinct from (new.sha256, new.uploader_id, new.stored_at))
  execute function refuse_change();
