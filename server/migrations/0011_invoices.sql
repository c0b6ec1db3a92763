-- A trusted extension: the database's owner can create it without superuser rights.
create extension if not exists pg_trgm;

create type invoice_status as enum ('open', 'paid', 'overdue');

create table invoices (
  id uuid primary key,
  org_id uuid not null,
  -- The job's customer at the time of the upload: a building's next owner must not read its earlier invoices.
  customer_account_id uuid not null,
  job_id uuid not null,
  number text not null,
  date date not null,
  amount numeric(14, 2) not null check (amount >= 0),
  status invoice_status not null,
  file_id uuid not null unique,
  constraint invoices_number_key unique (org_id, number),
  foreign key (org_id, customer_account_id) references customer_accounts (org_id, id),
  foreign key (org_id, job_id) references jobs (org_id, id),
  foreign key (org_id, file_id) references files (org_id, id)
);
create index on invoices (org_id, date, number);
create index on invoices (org_id, status, date, number);
create index on invoices (job_id, date, number);
-- Finds any part of an invoice number.
create index on invoices using gin (lower(number) gin_trgm_ops);
