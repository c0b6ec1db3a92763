create type replacement_offer_status as enum ('open', 'filled', 'expired');

-- An open offer also expires at its shift's start, which is decided when it is read.
create table replacement_offers (
  id uuid primary key,
  org_id uuid not null,
  shift_id uuid not null,
  status replacement_offer_status not null default 'open',
  -- Null in a filled offer if its shift was covered in another way.
  accepted_by uuid check (accepted_by is null or status = 'filled'),
  created_by uuid not null,
  created_at timestamptz not null,
  unique (org_id, id),
  foreign key (org_id, shift_id) references shifts (org_id, id),
  foreign key (org_id, accepted_by) references memberships (org_id, id),
  foreign key (org_id, created_by) references memberships (org_id, id)
);
create index on replacement_offers (shift_id);

create table replacement_offer_recipients (
  org_id uuid not null,
  offer_id uuid not null,
  employee_id uuid not null,
  -- The employee declined the offer, or a later offer of the same shift replaced it.
  is_dismissed boolean not null default false,
  primary key (offer_id, employee_id),
  foreign key (org_id, offer_id) references replacement_offers (org_id, id),
  foreign key (org_id, employee_id) references memberships (org_id, id)
);
create index on replacement_offer_recipients (employee_id) where not is_dismissed;
