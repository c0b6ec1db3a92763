-- Imported people, until an admin sends their invitations.
create index on memberships (org_id) where active and invited_at is null and opened_at is null;
