create table imports (
  id uuid,
  club_id uuid references clubs,
  name text not null,
  state text not null default 'draft' check (state in ('draft', 'saving', 'saved', 'undone')),
  -- The uploaded file, kept only until it is imported.
  gzipped bytea,
  saved_at timestamptz not null,
  progress double precision not null default 0,
  -- The members and aircraft that it added.
  newcomer_ids uuid[] not null default '{}',
  primary key (club_id, id)
);

create index on flights (import_id) where import_id is not null;
create index on flights (instructor_id) where instructor_id is not null;
create index on flights (merged_into) where merged_into is not null;
