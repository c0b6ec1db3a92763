-- Updating a column of a non-partial unique index blocks the foreign key checks of the row, and so its employee's punches.
alter table memberships drop constraint memberships_employee_number_key;
create unique index memberships_employee_number_key on memberships (org_id, employee_number)
  where employee_number is not null;

-- A deferrable constraint is checked at the end of the statement, so one statement can move neighbouring shifts.
alter table shifts
  drop constraint shifts_no_overlap,
  add constraint shifts_no_overlap exclude using gist (employee_id with =, tstzrange(start_at, end_at) with &&)
    where (status in ('scheduled', 'covered')) deferrable;
