-- Unlike a sequence, this counter rolls back with its transaction, so ticket numbers have no gaps.
create table ticket_counters (
  org_id uuid primary key references organisations,
  last_number integer not null
);

-- In the order of a ticket list.
create type ticket_status as enum ('draft', 'open', 'completed', 'signed', 'cancelled');

create table tickets (
  id uuid primary key,
  org_id uuid not null,
  job_id uuid not null,
  number integer not null check (number > 0),
  title text not null,
  tasks jsonb not null,
  notes text not null,
  photo_ids uuid[] not null check (cardinality(photo_ids) <= 10),
  billable boolean not null,
  lines jsonb not null,
  total numeric(21, 2) not null,
  status ticket_status not null,
  signature_id uuid,
  created_by uuid not null,
  device_time timestamptz not null,
  completed_at timestamptz,
  unique (org_id, number),
  check ((status = 'signed') = (signature_id is not null)),
  check ((status in ('completed', 'signed')) = (completed_at is not null)),
  foreign key (org_id, job_id) references jobs (org_id, id),
  foreign key (org_id, created_by) references memberships (org_id, id),
  foreign key (org_id, signature_id) references signatures (org_id, id)
);
create index on tickets (org_id, status, (-number));
create index on tickets (job_id, status, (-number));
