create table organisations (
  id uuid primary key,
  name text not null,
  licence_active boolean not null default true,
  timezone text not null,
  workweek_start_day smallint not null default 1 check (workweek_start_day between 0 and 6),
  late_threshold_minutes integer not null default 5 check (late_threshold_minutes >= 0)
);

create table customer_accounts (
  id uuid primary key,
  org_id uuid not null references organisations,
  name text not null,
  unique (org_id, id)
);
create index on customer_accounts (org_id, fold_text(name), id);

create table jobs (
  id uuid primary key,
  org_id uuid not null references organisations,
  customer_account_id uuid not null,
  name text not null,
  job_number text,
  address text not null,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  geofence_meters integer not null check (geofence_meters > 0),
  timezone text not null,
  access_notes text,
  budget_amount numeric(14, 2) not null default 0,
  actual_cost numeric(14, 2) not null default 0,
  billed_amount numeric(14, 2) not null default 0,
  archived_at timestamptz,
  sort_name text not null generated always as (fold_text(name)) stored,
  unique (org_id, id),
  constraint jobs_job_number_key unique (org_id, job_number),
  foreign key (org_id, customer_account_id) references customer_accounts (org_id, id)
);
create index on jobs (org_id, sort_name, id);
create index on jobs (customer_account_id);

create type membership_role as enum ('employee', 'supervisor', 'customer', 'admin');

create table memberships (
  id uuid primary key,
  org_id uuid not null references organisations,
  user_id uuid not null references users,
  role membership_role not null,
  grants text[] not null,
  customer_account_id uuid,
  -- Entered by the organisation. The user's own details are in "users".
  name text not null,
  employee_number text,
  phone text,
  invited_email text not null,
  active boolean not null default true,
  invited_at timestamptz,
  opened_at timestamptz,
  sort_name text not null generated always as (fold_text(name)) stored,
  unique (org_id, id),
  constraint memberships_user_key unique (user_id, org_id),
  constraint memberships_employee_number_key unique (org_id, employee_number),
  check ((role = 'customer') = (customer_account_id is not null)),
  foreign key (org_id, customer_account_id) references customer_accounts (org_id, id)
);
create index on memberships (org_id, sort_name, id);
create index on memberships (org_id, role);
create index on memberships (customer_account_id) where customer_account_id is not null;

create table membership_jobs (
  org_id uuid not null,
  membership_id uuid not null,
  job_id uuid not null,
  primary key (membership_id, job_id),
  foreign key (org_id, membership_id) references memberships (org_id, id),
  foreign key (org_id, job_id) references jobs (org_id, id)
);
create index on membership_jobs (job_id, membership_id);

-- One row for each idempotent write, inserted in that write's transaction. Punches keep their own request hash.
create table write_receipts (
  id uuid not null,
  route_id text not null,
  org_id uuid not null,
  membership_id uuid not null,
  request_hash bytea not null,
  response jsonb,
  created_at timestamptz not null,
  primary key (id, route_id),
  foreign key (org_id, membership_id) references memberships (org_id, id)
);
create index on write_receipts (membership_id);

create table audit_events (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  actor_id uuid not null,
  action text not null,
  subject_id uuid not null,
  details jsonb not null,
  at timestamptz not null,
  foreign key (org_id, actor_id) references memberships (org_id, id)
);
create index on audit_events (org_id, at, id);
create index on audit_events (subject_id);
