create table inspection_templates (
  id uuid primary key,
  org_id uuid not null references organisations,
  -- The latest version.
  version integer not null,
  archived_at timestamptz,
  unique (org_id, id)
);

-- Never updated: an inspection keeps the version on which it began.
create table inspection_template_versions (
  org_id uuid not null,
  template_id uuid not null,
  version integer not null check (version > 0),
  name text not null,
  items jsonb not null,
  -- Empty means all jobs.
  job_ids uuid[] not null,
  created_at timestamptz not null,
  primary key (template_id, version),
  unique (org_id, template_id, version),
  foreign key (org_id, template_id) references inspection_templates (org_id, id)
);

create type inspection_frequency as enum ('weekly', 'monthly', 'quarterly');

create table inspection_schedules (
  org_id uuid not null,
  job_id uuid not null,
  template_id uuid not null,
  frequency inspection_frequency not null,
  due_date date not null,
  primary key (org_id, job_id),
  foreign key (org_id, job_id) references jobs (org_id, id),
  foreign key (org_id, template_id) references inspection_templates (org_id, id)
);
create index on inspection_schedules (org_id, due_date, job_id);
