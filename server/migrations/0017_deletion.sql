create type deletion_status as enum ('pending', 'done');

create table deletion_requests (
  id uuid primary key,
  org_id uuid not null,
  membership_id uuid not null,
  status deletion_status not null default 'pending',
  requested_at timestamptz not null,
  completed_at timestamptz,
  constraint deletion_requests_membership_key unique (membership_id),
  check ((status = 'done') = (completed_at is not null)),
  foreign key (org_id, membership_id) references memberships (org_id, id)
);
create index on deletion_requests (org_id, status, requested_at, id);

-- An erased membership keeps only the name and employee number that retained records refer to.
alter table memberships
  add erased_at timestamptz,
  add constraint memberships_erased_check
    check (erased_at is null or (not active and invited_email = '' and phone is null));
