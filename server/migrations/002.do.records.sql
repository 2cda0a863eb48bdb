-- Every key and reference includes club_id, so no row can point into another club.
-- `stamp` orders pulls: microseconds since the epoch, unique and rising within a club.
-- `first_stamp` is the one that the row arrived with; its commit says who sent it.
--
-- On tables that grow with a club's history, each index that starts with club_id has an always-true
-- predicate, so that only a query which filters on its second column can use it. Without current
-- statistics the planner would also choose it for foreign-key checks, and scan the club for each.

create table clubs (
  id uuid primary key,
  club_id uuid not null check (club_id = id),
  deleted boolean not null check (not deleted),
  updated_at timestamptz not null,
  stamp bigint not null,
  first_stamp bigint not null,
  name text not null check (name <> ''),
  airfield_icao text not null check (airfield_icao ~ '^[A-Z0-9]{4}$'),
  lat double precision not null check (lat between -90 and 90),
  lon double precision not null check (lon between -180 and 180),
  created_at timestamptz not null,
  time_zone text not null,
  language text not null,
  phase_titles text[] not null,
  syllabus_checked boolean not null,
  licence_minimums jsonb not null,
  import_answers jsonb not null,
  unique (id, club_id)
);

create table members (
  id uuid,
  club_id uuid references clubs,
  deleted boolean not null,
  updated_at timestamptz not null,
  stamp bigint not null,
  first_stamp bigint not null,
  user_id uuid references users,
  email text,
  display_name text not null check (display_name <> ''),
  roles text[] not null check (roles <@ array['student', 'instructor', 'head']),
  active boolean not null,
  joined_at timestamptz not null,
  earlier_experience jsonb,
  merged_into uuid,
  primary key (id, club_id),
  unique (user_id, club_id) deferrable,
  foreign key (merged_into, club_id) references members
);
create index on members (club_id, stamp);

create table aircraft (
  id uuid,
  club_id uuid references clubs,
  deleted boolean not null,
  updated_at timestamptz not null,
  stamp bigint not null,
  first_stamp bigint not null,
  registration text not null check (registration <> ''),
  type text not null,
  seats integer not null check (seats in (1, 2)),
  active boolean not null,
  primary key (id, club_id)
);
create index on aircraft (club_id, stamp);

create table exercises (
  id uuid,
  club_id uuid references clubs,
  deleted boolean not null,
  updated_at timestamptz not null,
  stamp bigint not null,
  first_stamp bigint not null,
  code text not null,
  title text not null,
  phase integer not null check (phase >= 1),
  "order" integer not null,
  required_grade text not null check (required_grade in ('S', 'M')),
  archived boolean not null,
  previous_rules jsonb not null,
  added_at timestamptz,
  primary key (id, club_id)
);
create index on exercises (club_id, stamp);

create table flight_days (
  id uuid,
  club_id uuid references clubs,
  deleted boolean not null,
  updated_at timestamptz not null,
  stamp bigint not null,
  first_stamp bigint not null,
  date date not null,
  state text not null check (state in ('planned', 'active', 'debrief', 'closed')),
  programme text not null,
  weather_json jsonb,
  weather_fetched_at timestamptz,
  debrief text,
  instructor_ids uuid[] not null,
  student_ids uuid[] not null,
  primary key (id, club_id),
  exclude (club_id with =, date with =) where (not deleted) deferrable
);
create index on flight_days (club_id, stamp) where stamp is not null;

create table flights (
  id uuid,
  club_id uuid,
  deleted boolean not null,
  updated_at timestamptz not null,
  stamp bigint not null,
  first_stamp bigint not null,
  day_id uuid,
  pilot_id uuid not null,
  instructor_id uuid check (instructor_id <> pilot_id),
  supervisor_id uuid check (supervisor_id <> pilot_id),
  guest_name text,
  aircraft_id uuid not null,
  launch text not null check (launch in ('winch', 'aerotow', 'self', 'bungee')),
  takeoff_at timestamptz not null,
  landing_at timestamptz check (landing_at - takeoff_at between '1 minute' and '14 hours'),
  duration_min integer check ((duration_min is null) = (landing_at is null)),
  place text,
  remarks text not null,
  track_path text,
  source text not null check (source in ('manual', 'gps')),
  logged_by uuid,
  merged_into uuid,
  import_id uuid,
  refiled_from jsonb not null,
  primary key (id, club_id),
  foreign key (day_id, club_id) references flight_days,
  foreign key (pilot_id, club_id) references members,
  foreign key (instructor_id, club_id) references members,
  foreign key (supervisor_id, club_id) references members,
  foreign key (logged_by, club_id) references members,
  foreign key (aircraft_id, club_id) references aircraft,
  foreign key (merged_into, club_id) references flights
);
create index on flights (club_id, stamp) where stamp is not null;
create index on flights (club_id, takeoff_at) where takeoff_at is not null;
create index on flights (pilot_id);
create index on flights (club_id, stamp) where deleted and merged_into is null;
create index on flights (day_id) where day_id is not null;

create table grades (
  id uuid,
  club_id uuid,
  deleted boolean not null,
  updated_at timestamptz not null,
  stamp bigint not null,
  first_stamp bigint not null,
  flight_id uuid,
  student_id uuid not null,
  exercise_id uuid not null,
  grade text not null check (grade in ('D', 'U', 'S', 'M')),
  instructor_id uuid not null,
  created_at timestamptz not null,
  earned_at timestamptz,
  primary key (id, club_id),
  foreign key (flight_id, club_id) references flights,
  foreign key (student_id, club_id) references members,
  foreign key (exercise_id, club_id) references exercises,
  foreign key (instructor_id, club_id) references members
);
create index on grades (club_id, stamp) where stamp is not null;
create index on grades (student_id, stamp);
create index on grades (flight_id);

create table comments (
  id uuid,
  club_id uuid,
  deleted boolean not null,
  updated_at timestamptz not null,
  stamp bigint not null,
  first_stamp bigint not null,
  student_id uuid not null,
  flight_id uuid,
  author_id uuid not null,
  text text not null,
  raw_transcript text,
  created_at timestamptz not null,
  pinned boolean not null,
  primary key (id, club_id),
  foreign key (student_id, club_id) references members,
  foreign key (flight_id, club_id) references flights,
  foreign key (author_id, club_id) references members
);
create index on comments (club_id, stamp) where stamp is not null;
create index on comments (student_id, stamp);
create index on comments (flight_id);

create table badges (
  id uuid,
  club_id uuid,
  deleted boolean not null,
  updated_at timestamptz not null,
  stamp bigint not null,
  first_stamp bigint not null,
  student_id uuid not null,
  kind text not null,
  earned_at timestamptz not null,
  primary key (id, club_id),
  foreign key (student_id, club_id) references members
);
create index on badges (club_id, stamp) where stamp is not null;
create index on badges (student_id, stamp);

create table invites (
  code text primary key check (length(code) = 8),
  club_id uuid not null references clubs,
  role text check (role in ('student', 'instructor', 'head')),
  member_id uuid,
  email text,
  expires_at timestamptz not null,
  revoked boolean not null default false,
  made_by uuid not null,
  used_by uuid,
  foreign key (made_by, club_id) references members,
  foreign key (member_id, club_id) references members,
  foreign key (used_by, club_id) references members
);
create index on invites (club_id);

create table tracks (
  flight_id uuid,
  club_id uuid,
  gzipped bytea not null,
  primary key (flight_id, club_id),
  foreign key (flight_id, club_id) references flights
);
