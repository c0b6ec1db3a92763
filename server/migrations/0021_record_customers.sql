-- A job can pass to another customer, who must not read the prices, comments and signatures of the previous one.

-- The job's customer when the ticket was last completed.
alter table tickets
  add customer_account_id uuid,
  add foreign key (org_id, customer_account_id) references customer_accounts (org_id, id);
update tickets set customer_account_id = jobs.customer_account_id
  from jobs where jobs.id = job_id and completed_at is not null;
alter table tickets add check (completed_at is null or customer_account_id is not null);

-- The job's customer when the inspection was received.
alter table inspections
  add customer_account_id uuid,
  add foreign key (org_id, customer_account_id) references customer_accounts (org_id, id);
update inspections set customer_account_id = jobs.customer_account_id from jobs where jobs.id = job_id;
alter table inspections alter customer_account_id set not null;
