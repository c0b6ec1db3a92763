-- A trusted extension: the database's owner can create it without superuser rights.
create extension if not exists btree_gist;

create type shift_status as enum ('scheduled', 'open', 'covered', 'cancelled');

create table shifts (
  id uuid primary key,
  org_id uuid not null,
  job_id uuid not null,
  employee_id uuid,
  start_at timestamptz not null,
  end_at timestamptz not null,
  status shift_status not null,
  unique (org_id, id),
  -- Range queries rely on this maximum duration to bound their index scans by start_at.
  check (end_at > start_at and end_at - start_at <= interval '25 hours'),
  check (status = 'cancelled' or (status = 'open') = (employee_id is null)),
  constraint shifts_no_overlap exclude using gist (employee_id with =, tstzrange(start_at, end_at) with &&)
    where (status in ('scheduled', 'covered')),
  foreign key (org_id, job_id) references jobs (org_id, id),
  foreign key (org_id, employee_id) references memberships (org_id, id)
);
create index on shifts (employee_id, start_at);
create index on shifts (job_id, start_at);

create type punch_type as enum ('in', 'out');
create type punch_out_reason as enum ('end_of_shift', 'break', 'travel');
create type punch_status as enum ('accepted', 'conflict', 'duplicate', 'dismissed', 'voided');
create type location_error as enum ('permission_denied', 'location_off', 'timeout');

create table punches (
  id uuid primary key,
  org_id uuid not null,
  employee_id uuid not null,
  job_id uuid not null,
  shift_id uuid,
  -- The id of the "in" punch of the time entry.
  entry_id uuid,
  type punch_type not null,
  out_reason punch_out_reason,
  status punch_status not null,
  out_of_scope boolean not null default false,
  at timestamptz not null,
  device_time timestamptz not null,
  sent_at timestamptz,
  received_at timestamptz not null,
  clock_offset_seconds double precision,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  location_error location_error,
  in_geofence boolean not null,
  distance_meters double precision,
  flags text[] not null,
  request_hash bytea,
  check ((type = 'out') = (out_reason is not null)),
  check (status <> 'accepted' or (entry_id is not null and (type = 'in') = (entry_id = id))),
  foreign key (org_id, employee_id) references memberships (org_id, id),
  foreign key (org_id, job_id) references jobs (org_id, id),
  foreign key (org_id, shift_id) references shifts (org_id, id)
);
create index on punches (employee_id, at);

-- Every change to an employee's punches increments their version, which serialises those changes across processes.
create table punch_versions (
  employee_id uuid primary key references memberships,
  version integer not null
) with (fillfactor = 50);
