create table credentials (
  id uuid primary key,
  org_id uuid not null,
  employee_id uuid not null,
  name text not null,
  -- The last day on which the credential is valid.
  expires_on date not null,
  foreign key (org_id, employee_id) references memberships (org_id, id)
);
create index on credentials (employee_id, expires_on, id);
create index on credentials (org_id, expires_on, id);
