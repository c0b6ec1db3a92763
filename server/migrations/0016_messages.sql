create table messages (
  id uuid primary key,
  org_id uuid not null,
  sender_id uuid not null,
  body text not null,
  -- What the sender chose. The recipients are fixed at sending, in message_recipients.
  target jsonb not null,
  -- Counters, so that a list of messages does not read thousands of recipients for each.
  recipient_count integer not null,
  read_count integer not null default 0,
  sent_at timestamptz not null,
  unique (org_id, id),
  check (read_count between 0 and recipient_count),
  foreign key (org_id, sender_id) references memberships (org_id, id)
);
create index on messages (sender_id, sent_at, id);

create table message_recipients (
  org_id uuid not null,
  message_id uuid not null,
  membership_id uuid not null,
  -- A copy of messages.sent_at, so that one index orders an inbox.
  sent_at timestamptz not null,
  read_at timestamptz check (read_at >= sent_at),
  primary key (message_id, membership_id),
  foreign key (org_id, message_id) references messages (org_id, id),
  foreign key (org_id, membership_id) references memberships (org_id, id)
);
create index on message_recipients (membership_id, sent_at, message_id);
