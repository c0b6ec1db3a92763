-- A weekly recurrence in its job's local time. An end_time at or before start_time is on the next day.
create table shift_series (
  id uuid primary key,
  org_id uuid not null,
  job_id uuid not null,
  employee_id uuid,
  -- 0 is Sunday.
  weekdays smallint[] not null check (cardinality(weekdays) > 0 and weekdays <@ '{0,1,2,3,4,5,6}'),
  start_time text not null check (start_time ~ '^([01]\d|2[0-3]):[0-5]\d$'),
  end_time text not null check (end_time ~ '^([01]\d|2[0-3]):[0-5]\d$'),
  start_date date not null,
  end_date date,
  -- The last date for which shifts have been generated.
  generated_through date not null,
  unique (org_id, id),
  foreign key (org_id, job_id) references jobs (org_id, id),
  foreign key (org_id, employee_id) references memberships (org_id, id)
);
create index on shift_series (employee_id);
create index on shift_series (job_id);

alter table shifts
  add series_id uuid,
  -- The date of the series that this shift stands for, even after it has been moved or cancelled.
  add series_date date,
  -- The shift was changed on its own, so a change to its series leaves it as it is.
  add is_detached boolean not null default false,
  -- The started shift whose remaining time this shift covers.
  add relieved_shift_id uuid,
  add no_show_alerted_at timestamptz,
  add check ((series_id is null) = (series_date is null)),
  add foreign key (org_id, series_id) references shift_series (org_id, id),
  add foreign key (org_id, relieved_shift_id) references shifts (org_id, id);

create unique index on shifts (series_id, series_date) where series_id is not null;
create unique index shifts_relief_key on shifts (relieved_shift_id)
  where relieved_shift_id is not null and status <> 'cancelled';
create index on shifts (org_id, start_at) include (end_at, job_id, employee_id) where status <> 'cancelled';
create index on shifts (org_id, start_at, id) where status = 'open';
