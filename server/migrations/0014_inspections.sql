create type inspection_status as enum ('submitted', 'signed');

create table inspections (
  id uuid primary key,
  -- The order of receipt, which breaks ties in submitted_at.
  sequence bigint not null generated always as identity,
  org_id uuid not null,
  job_id uuid not null,
  template_id uuid not null,
  template_version integer not null,
  performed_by uuid not null,
  performer_role membership_role not null,
  overall_pct double precision not null check (overall_pct between 0 and 100),
  status inspection_status not null default 'submitted',
  device_time timestamptz not null,
  submitted_at timestamptz not null,
  -- The result of the geofence check. The inspector's coordinates are not stored.
  in_geofence boolean not null,
  distance_meters double precision,
  location_flags text[] not null,
  signature_id uuid,
  sign_off_id uuid,
  notes text,
  -- Derived from scores, so that results need not read every item.
  area_totals jsonb not null,
  scores jsonb not null,
  unique (org_id, id),
  check ((status = 'signed') = (signature_id is not null)),
  check (sign_off_id is null or (status = 'signed' and performer_role <> 'customer')),
  foreign key (org_id, job_id) references jobs (org_id, id),
  foreign key (org_id, template_id, template_version) references inspection_template_versions (org_id, template_id, version),
  foreign key (org_id, performed_by) references memberships (org_id, id),
  foreign key (org_id, signature_id) references signatures (org_id, id),
  foreign key (org_id, sign_off_id) references signatures (org_id, id)
);
create index on inspections (org_id, submitted_at, sequence);
create index on inspections (job_id, submitted_at, sequence) include (overall_pct);
create index on inspections (performed_by) where status = 'submitted';
create index on inspections (job_id) where status = 'signed' and sign_off_id is null and performer_role <> 'customer';

create type deficiency_status as enum ('open', 'in_progress', 'resolved');

create table deficiencies (
  id uuid primary key default gen_random_uuid(),
  -- The order of receipt, and of the items within one inspection.
  sequence bigint not null generated always as identity,
  org_id uuid not null,
  job_id uuid not null,
  inspection_id uuid not null,
  item_id uuid not null,
  area text not null,
  item_text text not null,
  score smallint not null check (score between 0 and 2),
  comment text,
  before_photo_id uuid,
  status deficiency_status not null default 'open',
  assignee_id uuid not null,
  due_date date not null,
  reopen_count integer not null default 0,
  resolved_at timestamptz,
  unique (org_id, id),
  unique (inspection_id, item_id),
  check ((status = 'resolved') = (resolved_at is not null)),
  foreign key (org_id, job_id) references jobs (org_id, id),
  foreign key (org_id, inspection_id) references inspections (org_id, id),
  foreign key (org_id, assignee_id) references memberships (org_id, id)
);
create index on deficiencies (org_id, sequence);
create index on deficiencies (job_id, sequence);
create index on deficiencies (org_id, due_date, sequence) where resolved_at is null;
create index on deficiencies (job_id, due_date, sequence) where resolved_at is null;
create index on deficiencies (assignee_id, due_date, sequence) where resolved_at is null;

create type deficiency_event_kind as enum ('created', 'assigned', 'started', 'resolved', 'reopened');

create table deficiency_events (
  id uuid primary key default gen_random_uuid(),
  sequence bigint not null generated always as identity,
  org_id uuid not null,
  deficiency_id uuid not null,
  kind deficiency_event_kind not null,
  actor_id uuid not null,
  assignee_id uuid,
  note text,
  photo_ids uuid[] not null default '{}',
  at timestamptz not null,
  check (kind <> 'reopened' or note is not null),
  foreign key (org_id, deficiency_id) references deficiencies (org_id, id),
  foreign key (org_id, actor_id) references memberships (org_id, id),
  foreign key (org_id, assignee_id) references memberships (org_id, id)
);
create index on deficiency_events (deficiency_id, sequence);
