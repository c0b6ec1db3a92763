create type file_content_type as enum ('image/jpeg', 'application/pdf');

create table files (
  id uuid primary key,
  org_id uuid not null,
  uploaded_by uuid not null,
  uploaded_at timestamptz not null,
  -- The SHA-256 of the bytes as uploaded, before re-encoding.
  upload_hash bytea not null,
  -- The record whose readers may read this file. Null until a record refers to it.
  owner_type text,
  owner_id uuid,
  content_type file_content_type not null,
  content bytea not null,
  thumbnail bytea,
  byte_count integer not null generated always as (octet_length(content)) stored,
  unique (org_id, id),
  check ((owner_type is null) = (owner_id is null)),
  check ((content_type = 'image/jpeg') = (thumbnail is not null)),
  foreign key (org_id, uploaded_by) references memberships (org_id, id)
);
-- Without compression, substring() reads only the requested part of a value.
alter table files alter content set storage external, alter thumbnail set storage external;
create index on files (uploaded_at) where owner_id is null;

create table signatures (
  id uuid primary key,
  org_id uuid not null,
  file_id uuid not null unique,
  -- The signer, or the member on whose phone signer_name signed if collected_by_name is set.
  submitted_by uuid not null,
  signer_name text not null,
  collected_by_name text,
  content_hash text not null,
  signed_at timestamptz not null,
  received_at timestamptz not null,
  unique (org_id, id),
  foreign key (org_id, file_id) references files (org_id, id),
  foreign key (org_id, submitted_by) references memberships (org_id, id)
);
