-- Finds the people who punched at a job without being assigned to it.
create index on punches (job_id, at);
-- Finds the punches that a wrong phone clock dated outside the week in which they arrived.
create index on punches (employee_id, received_at) where 'clock_skew' = any(flags);

create type time_action as enum (
  'added', 'edited', 'voided', 'used', 'dismissed', 'accepted_after_edit', 'approved', 'reopened');

-- The append-only history of punches. An entry's approvals are recorded on its "in" punch.
create table time_events (
  id bigint primary key generated always as identity,
  org_id uuid not null,
  -- Shared by the events of one change.
  change_id uuid not null,
  -- Without org_id, which would need one more index on punches.
  punch_id uuid not null references punches,
  action time_action not null,
  actor_id uuid not null,
  reason text,
  -- The punch's at, jobId and outReason after the event, and before an edit.
  punch_values jsonb not null,
  original_values jsonb,
  -- The paid time and exceptions that were approved. The approval has lapsed if the paid time now differs.
  approval jsonb,
  created_at timestamptz not null,
  check ((action = 'edited') = (original_values is not null)),
  check ((action = 'approved') = (approval is not null)),
  check ((action = 'approved') = (reason is null)),
  foreign key (org_id, actor_id) references memberships (org_id, id)
);
create index on time_events (punch_id);

-- A supervisor's confirmation that an employee did not work a shift.
create table shift_reviews (
  org_id uuid not null,
  shift_id uuid not null,
  employee_id uuid not null,
  actor_id uuid not null,
  reason text not null,
  created_at timestamptz not null,
  primary key (shift_id, employee_id),
  foreign key (org_id, shift_id) references shifts (org_id, id) on delete cascade,
  foreign key (org_id, employee_id) references memberships (org_id, id),
  foreign key (org_id, actor_id) references memberships (org_id, id)
);

create type time_correction_status as enum ('pending', 'accepted', 'declined');

create table time_corrections (
  id uuid primary key,
  org_id uuid not null,
  employee_id uuid not null,
  job_id uuid not null,
  entry_id uuid references punches,
  -- The local date under which the entry is listed.
  date date not null,
  in_at timestamptz,
  out_at timestamptz,
  reason text not null,
  status time_correction_status not null default 'pending',
  device_time timestamptz not null,
  created_at timestamptz not null,
  answered_by uuid,
  answered_at timestamptz,
  answer text,
  check (out_at > in_at),
  check (num_nonnulls(entry_id, in_at, out_at) >= 2),
  check (num_nonnulls(answered_by, answered_at, answer) = case status when 'pending' then 0 else 3 end),
  foreign key (org_id, employee_id) references memberships (org_id, id),
  foreign key (org_id, job_id) references jobs (org_id, id),
  foreign key (org_id, answered_by) references memberships (org_id, id)
);
create index on time_corrections (employee_id, date);
create index on time_corrections (job_id, date) where status = 'pending';
create index on time_corrections (org_id, created_at, id) where status = 'pending';
