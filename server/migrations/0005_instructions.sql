-- A version is never updated or deleted: an acknowledgement is evidence of what its employee read.
create table instruction_versions (
  id uuid primary key,
  org_id uuid not null,
  job_id uuid not null,
  version integer not null check (version > 0),
  sections jsonb not null,
  change_note text,
  published_by uuid not null,
  published_at timestamptz not null,
  constraint instruction_versions_version_key unique (job_id, version, org_id),
  foreign key (org_id, job_id) references jobs (org_id, id),
  foreign key (org_id, published_by) references memberships (org_id, id)
);

create table instruction_acknowledgements (
  org_id uuid not null,
  job_id uuid not null,
  employee_id uuid not null,
  version integer not null,
  acknowledged_at timestamptz not null,
  received_at timestamptz not null,
  primary key (job_id, employee_id, version),
  foreign key (job_id, version, org_id) references instruction_versions (job_id, version, org_id),
  foreign key (org_id, employee_id) references memberships (org_id, id)
);
