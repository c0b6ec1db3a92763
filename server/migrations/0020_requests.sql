create type request_kind as enum ('extra_work', 'coverage', 'supplies', 'other');

-- In the order of a request list.
create type request_status as enum ('submitted', 'acknowledged', 'scheduled', 'completed', 'declined');

create table requests (
  id uuid primary key,
  org_id uuid not null,
  job_id uuid not null,
  created_by uuid not null,
  -- The author's account; null when the author is staff.
  customer_account_id uuid,
  kind request_kind not null,
  description text not null,
  needed_by date not null,
  photo_ids uuid[] not null check (cardinality(photo_ids) <= 10),
  status request_status not null,
  history jsonb not null,
  device_time timestamptz not null,
  -- Ascending: open requests soonest needed first, closed ones latest needed first.
  sort_key integer not null generated always as (
    (needed_by - date '1900-01-01') * case when status in ('completed', 'declined') then -1 else 1 end) stored,
  check (history -> -1 ->> 'status' = status::text),
  check (status <> 'declined' or history -> -1 ->> 'reason' is not null),
  foreign key (org_id, job_id) references jobs (org_id, id),
  foreign key (org_id, created_by) references memberships (org_id, id),
  foreign key (org_id, customer_account_id) references customer_accounts (org_id, id)
);
create index on requests (org_id, status, sort_key, id);
create index on requests (job_id, status, sort_key, id);
