-- One row per club. Writers lock it until they commit, so stamps become visible in order.
create table ledgers (
  club_id uuid primary key references clubs deferrable initially deferred,
  stamp bigint not null default 0,
  -- Pilots whose badges and summary must be worked out again before anyone reads them.
  stale_pilots uuid[] not null default '{}'
);

-- The stamps that each commit used. A cursor outside them all comes from before a restore.
create table commits (
  club_id uuid,
  last_stamp bigint,
  first_stamp bigint not null,
  -- Who pushed it. Null for what the server wrote by itself.
  member_id uuid,
  at timestamptz not null default now(),
  primary key (club_id, last_stamp)
);

-- Outbox items already taken, so that resending one is harmless.
create table receipts (
  item_id uuid,
  club_id uuid,
  status text not null check (status in ('applied', 'superseded')),
  primary key (item_id, club_id)
);

-- Each version of a record that was replaced, or that lost to a later one.
create table history (
  id bigint generated always as identity,
  club_id uuid not null,
  table_name text not null,
  row_id uuid not null,
  outcome text not null check (outcome in ('replaced', 'lost')),
  -- Who replaced the version, or who sent the one that lost.
  member_id uuid not null,
  at timestamptz not null default now(),
  version jsonb not null,
  primary key (row_id, id),
  foreign key (member_id, club_id) references members
);

create table summaries (
  student_id uuid,
  club_id uuid,
  summary json not null,
  primary key (student_id, club_id),
  foreign key (student_id, club_id) references members
);
