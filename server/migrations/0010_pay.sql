create type pay_document_kind as enum ('paystub', 'w2');

create table pay_documents (
  id uuid primary key,
  org_id uuid not null,
  employee_id uuid not null,
  kind pay_document_kind not null,
  -- The last day of a pay period, or a tax year. A bonus or a corrected W-2 repeats a period.
  period text not null,
  file_id uuid not null unique,
  file_name text not null,
  uploaded_at timestamptz not null,
  check (period ~ case kind when 'w2' then '^\d{4}$' else '^\d{4}-\d\d-\d\d$' end),
  foreign key (org_id, employee_id) references memberships (org_id, id),
  foreign key (org_id, file_id) references files (org_id, id)
);
create index on pay_documents (employee_id, period, uploaded_at, id);
create index on pay_documents (org_id, uploaded_at, id);

create table benefit_balances (
  employee_id uuid primary key,
  org_id uuid not null,
  pto_hours numeric not null,
  sick_hours numeric not null,
  as_of date not null,
  foreign key (org_id, employee_id) references memberships (org_id, id)
);
