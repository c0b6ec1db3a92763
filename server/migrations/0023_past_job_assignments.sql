-- A phone that is offline may still hold work that was done at a job before its assignment ended.
create table past_job_assignments (
  org_id uuid not null,
  membership_id uuid not null,
  job_id uuid not null,
  -- The latest time at which the membership had the job and its jobs were replaced.
  replaced_at timestamptz not null,
  primary key (membership_id, job_id),
  foreign key (org_id, membership_id) references memberships (org_id, id),
  foreign key (org_id, job_id) references jobs (org_id, id)
);
