-- A member has no row until someone records their employment data.
create table staff_details (
  company_id uuid not null,
  member_id uuid not null,
  employee_no text,
  job_title text,
  licence_no text,
  licence_expires_on date,
  address text,
  emergency_contact text,
  primary key (company_id, member_id),
  unique (company_id, employee_no) deferrable,
  foreign key (company_id, member_id) references members
);
call company_table('staff_details', 'select, insert, update');
