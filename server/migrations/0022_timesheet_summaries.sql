-- Counts the changes to an employee's timesheets that do not increment punch_versions. Their version is the sum of
-- their rows: a transaction that finds every row locked adds one, so it never waits.
create table timesheet_versions (
  id bigint primary key generated always as identity,
  employee_id uuid not null references memberships,
  change_count integer not null default 1
);
create index on timesheet_versions (employee_id);

-- Derived data: any row can be deleted. A migration must empty this table if its release changes a time rule.
create table timesheet_summaries (
  org_id uuid not null,
  -- The first date, the last date and the organisation's time zone.
  period_key text not null,
  employee_id uuid not null,
  -- The employee's punch version plus their timesheet version, read before the records that are summarized.
  version bigint not null,
  computed_at timestamptz not null,
  -- The next instant at which the passing of time alone can change a row, if there is one.
  valid_until timestamptz,
  job_totals jsonb not null,
  primary key (org_id, period_key, employee_id),
  foreign key (org_id, employee_id) references memberships (org_id, id)
);
