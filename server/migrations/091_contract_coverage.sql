-- The last day of each member's completed contracts, so that listing staff without one reads no contracts.
-- It is infinite for an open-ended contract, and null once all are voided.
create table contract_coverage (
  company_id uuid not null,
  member_id uuid not null,
  ends_on date,
  primary key (company_id, member_id),
  foreign key (company_id, member_id) references members
);

insert into contract_coverage
select company_id, member_id, max(coalesce(ends_on, 'infinity'))
from contract_signers join contracts using (company_id)
where contracts.id = contract_id and contracts.state = 'completed'
group by company_id, member_id;

call company_table('contract_coverage', 'select, insert, update');
