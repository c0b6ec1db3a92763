-- Lower-cases text and removes accents, for searching and sorting. Counterpart of foldText in core.
create function fold_text(value text) returns text
  language sql immutable parallel safe
  return lower(regexp_replace(normalize(value, nfd), '[\u0300-\u036f]', '', 'g'));

-- Formats an instant as the API does, for use inside JSON aggregates.
create function format_instant(value timestamptz) returns text
  language sql stable parallel safe
  return to_char(value at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

create type user_language as enum ('en', 'es');

create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  name text not null,
  phone text,
  address text,
  language user_language,
  password_hash text
);

create table auth_tokens (
  token_hash bytea primary key,
  user_id uuid not null references users on delete cascade,
  -- Set when the token was issued for a mailed link or code.
  email_verified_at timestamptz,
  last_used_at timestamptz not null
);
create index on auth_tokens (user_id);

create type challenge_purpose as enum ('sign-in', 'invitation', 'email-change');

-- A single-use secret that was mailed to the address in "email".
create table mail_challenges (
  token_hash bytea primary key,
  user_id uuid not null references users on delete cascade,
  purpose challenge_purpose not null,
  email text not null,
  code_hash bytea,
  attempt_count integer not null default 0,
  expires_at timestamptz not null
);
create index on mail_challenges (email);
create index on mail_challenges (user_id);

-- The table layout that rate-limiter-flexible expects.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create table push_installations (
  token uuid primary key,
  user_id uuid not null references users on delete cascade,
  registered_at timestamptz not null default now()
);
create index on push_installations (user_id);
