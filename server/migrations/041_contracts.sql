-- An upload and the PDF made from it. Copies of a contract share one document.
create table contract_documents (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  upload_id uuid not null,
  state text not null default 'queued' check (state in ('queued', 'checking', 'converting', 'ready', 'failed')),
  problem text,
  pdf_id uuid,
  page_count int,
  primary key (company_id, id),
  check ((state = 'ready') = (pdf_id is not null)),
  foreign key (company_id, upload_id) references media,
  foreign key (company_id, pdf_id) references media
);
call company_table('contract_documents');
comment on column contract_documents.problem is '@type rules/contract.DocumentProblem';
create trigger freeze_ready before update on contract_documents
  for each row when (old.state = 'ready') execute function refuse_change();

create table contracts (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  title text not null,
  document_id uuid not null,
  state text not null default 'draft' check (state in ('draft', 'signing', 'completed', 'voided')),
  mode text not null check (mode in ('parallel', 'sequential', 'separate')),
  -- The language of the evidence page.
  language text not null check (language in ('en', 'zh-CN')),
  deadline_on date not null,
  starts_on date not null,
  ends_on date,
  created_at timestamptz not null,
  sealing_state text check (sealing_state in ('pending', 'failed')),
  final_pdf_id uuid,
  hash text,
  completed_at timestamptz,
  voider_id uuid,
  void_reason text,
  voided_at timestamptz,
  primary key (company_id, id),
  check (state <> 'completed' or num_nulls(final_pdf_id, hash, completed_at) = 0),
  check (num_nonnulls(voider_id, nullif(void_reason, ''), voided_at) = case state when 'voided' then 3 else 0 end),
  foreign key (company_id, document_id) references contract_documents,
  foreign key (company_id, final_pdf_id) references media,
  foreign key (company_id, voider_id) references members
);
create index on contracts (company_id, created_at, id);
create index on contracts (company_id, state, created_at, id);
create index on contracts (company_id, state, deadline_on, id);
create index on contracts (company_id, state, ends_on, id);
create index on contracts (company_id, hash);
create index on contracts (company_id, document_id);
create index on contracts (company_id, final_pdf_id);
call company_table('contracts');

create table contract_signers (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  contract_id uuid not null,
  member_id uuid not null,
  seq int not null,
  state text not null default 'queued'
    check (state in ('queued', 'invited', 'agreed', 'needs_vouch', 'verified', 'signed', 'declined', 'left')),
  failed_attempt_count int not null default 0,
  agreed_at timestamptz,
  checked_at timestamptz,
  id_last_four text,
  face_result text check (face_result in ('match', 'doubtful', 'mismatch', 'not_enrolled', 'declined')),
  selfie_id uuid,
  voucher_id uuid,
  vouch_reason text,
  verified_at timestamptz,
  signed_at timestamptz,
  -- The drawing, and names and contact as they were at the moment of signing.
  evidence jsonb,
  primary key (company_id, id),
  unique (company_id, contract_id, member_id),
  check (state <> 'signed' or num_nulls(agreed_at, verified_at, signed_at, evidence) = 0),
  foreign key (company_id, contract_id) references contracts,
  foreign key (company_id, member_id) references members,
  foreign key (company_id, voucher_id) references members,
  foreign key (company_id, selfie_id) references media
);
create index on contract_signers (company_id, member_id, state);
create index on contract_signers (company_id, checked_at) where state = 'needs_vouch';
create index on contract_signers (company_id, selfie_id);
call company_table('contract_signers');
comment on column contract_signers.evidence is '@type rules/contract.SigningEvidence';

create function check_contract_change() returns trigger language plpgsql as $$
declare
  mutable_columns text[] := case old.state || '>' || new.state
    when 'signing>signing' then '{deadline_on,sealing_state}'
    when 'signing>completed' then '{state,sealing_state,final_pdf_id,hash,completed_at}'
    when 'signing>voided' then '{state,sealing_state,voider_id,void_reason,voided_at}'
    when 'completed>voided' then '{state,voider_id,void_reason,voided_at}'
  end;
begin
  if old.state = 'draft' and new.state in ('draft', 'signing') then return new; end if;
  if mutable_columns is null
    or to_jsonb(old) - mutable_columns <> to_jsonb(new) - mutable_columns
    or new.state = 'completed' and (select bool_and(state = 'signed') from contract_signers
      where company_id = new.company_id and contract_id = new.id) is not true
    or new.state = 'voided' and not exists (select from members
      where company_id = new.company_id and id = new.voider_id and role = 'admin')
  then
    raise exception 'contracts cannot be changed this way' using errcode = 'insufficient_privilege';
  end if;
  return new;
end $$;
create trigger check_change before update on contracts for each row execute function check_contract_change();
create trigger keep_sent before delete on contracts
  for each row when (old.state <> 'draft') execute function refuse_change();

create function check_signer_change() returns trigger language plpgsql as $$
declare
  signer contract_signers := coalesce(old, new);
  contract_state text := (select state from contracts where company_id = signer.company_id and id = signer.contract_id);
  is_allowed boolean := case tg_op
    when 'UPDATE' then contract_state = 'signing' and old.state <> 'signed'
      and (old.contract_id, old.member_id, old.seq) = (new.contract_id, new.member_id, new.seq)
    else contract_state = 'draft'
  end;
begin
  if not is_allowed then
    raise exception 'contract_signers cannot be changed this way' using errcode = 'insufficient_privilege';
  end if;
  return coalesce(new, old);
end $$;
create trigger check_change before insert or update or delete on contract_signers
  for each row execute function check_signer_change();
create trigger refuse_truncate before truncate on contract_signers execute function refuse_change();

create table signing_certificates (
  company_id uuid not null references companies,
  -- 'authority', 'seal' or a member id.
  holder text not null,
  -- A renamed holder gets a new certificate, except for the authority.
  name text not null,
  certificate text not null,
  -- Encrypted PKCS #8, whose passphrase derives from APP_SECRET.
  encrypted_key text not null,
  created_at timestamptz not null,
  primary key (company_id, holder, name)
);
create unique index on signing_certificates (company_id) where holder = 'authority';
call append_only('signing_certificates');
