-- The id is the token in a member's QR code. Replacing the code gives the row a new id.
create table profile_codes (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  member_id uuid not null,
  primary key (company_id, member_id),
  foreign key (company_id, member_id) references members
);
create index on profile_codes (id);
call company_table('profile_codes', 'select, insert, update (id)');
insert into profile_codes (company_id, member_id) select company_id, id from members;

create function create_profile_code() returns trigger language plpgsql as $$
begin
  insert into profile_codes (company_id, member_id) values (new.company_id, new.id);
  return null;
end $$;
create trigger create_profile_code after insert on members
  for each row execute function create_profile_code();

create function company_of_profile_code(code uuid) returns uuid
language sql stable security definer set search_path = '' as $$
  select company_id from public.profile_codes where id = code
$$;
