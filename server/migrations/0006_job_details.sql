alter table jobs add column contacts jsonb not null default '[]' check (jsonb_typeof(contacts) = 'array');

create type work_frequency as enum (
  'once', 'daily', 'weekly', 'biweekly', 'monthly', 'quarterly', 'semiannual', 'yearly'
);

create table scheduled_work (
  id uuid primary key,
  org_id uuid not null,
  job_id uuid not null,
  title text not null,
  notes text,
  frequency work_frequency not null,
  start_date date not null,
  end_date date,
  check (end_date >= start_date),
  check (frequency <> 'once' or end_date is null),
  foreign key (org_id, job_id) references jobs (org_id, id)
);
create index on scheduled_work (job_id);

-- For misplaced pins. The index is partial, so an on-site punch does not update it.
create index punches_outside_geofence_idx on punches (job_id, at) where not in_geofence and lat is not null;
