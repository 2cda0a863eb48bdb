create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  password_hash text,
  created_at timestamptz not null default now()
);

create table sessions (
  token_hash bytea primary key,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table sign_in_links (
  token_hash bytea primary key,
  email text not null,
  -- Only an address's newest link has a code, so that asking for more gives a guesser no more targets.
  code_hash bytea,
  expires_at timestamptz not null
);
create index on sign_in_links (email);

-- The layout that rate-limiter-flexible expects.
create table attempts (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
