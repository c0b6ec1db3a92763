create type survey_audience as enum ('customers', 'staff', 'both');

create table surveys (
  id uuid primary key,
  org_id uuid not null references organisations,
  -- The current row of survey_versions.
  version integer not null default 1,
  audience survey_audience not null,
  -- The last day for answers, in the organisation's zone.
  closes_on date,
  closed_at timestamptz,
  created_at timestamptz not null,
  unique (org_id, id)
);
create index on surveys (org_id, created_at, id);

-- Every edit adds a row, because a phone that is offline may still hold an answer to an earlier version.
create table survey_versions (
  org_id uuid not null,
  survey_id uuid not null,
  version integer not null,
  title text not null,
  description text,
  questions jsonb not null,
  requires_signature boolean not null,
  primary key (survey_id, version),
  unique (org_id, survey_id, version),
  foreign key (org_id, survey_id) references surveys (org_id, id)
);

create table survey_jobs (
  org_id uuid not null,
  survey_id uuid not null,
  job_id uuid not null,
  primary key (survey_id, job_id),
  foreign key (org_id, survey_id) references surveys (org_id, id),
  foreign key (org_id, job_id) references jobs (org_id, id)
);
create index on survey_jobs (job_id, survey_id);

create table survey_responses (
  id uuid primary key,
  org_id uuid not null,
  survey_id uuid not null,
  survey_version integer not null,
  job_id uuid not null,
  membership_id uuid not null,
  -- The respondent's account when they answered, or null for staff. A later change of role does not move the answers.
  customer_account_id uuid,
  answers jsonb not null,
  signature_id uuid,
  submitted_at timestamptz not null,
  constraint survey_responses_respondent_key unique (membership_id, survey_id),
  foreign key (org_id, survey_id, survey_version) references survey_versions (org_id, survey_id, version),
  foreign key (org_id, job_id) references jobs (org_id, id),
  foreign key (org_id, membership_id) references memberships (org_id, id),
  foreign key (org_id, customer_account_id) references customer_accounts (org_id, id),
  foreign key (org_id, signature_id) references signatures (org_id, id)
);
create index on survey_responses (survey_id, job_id);
create index on survey_responses (survey_id, submitted_at, id);
