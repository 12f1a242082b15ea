// Timestamps have millisecond precision, so they survive a round trip through a JavaScript Date.
// Limits are literals here because a migration must not change when a constant does.

const ACCOUNT_TABLES = `
  create table users (
    id uuid primary key default gen_random_uuid(),
    email text unique,
    display_name text check (char_length(display_name) between 1 and 60),
    avatar_key uuid,
    locale text,
    notifies_on_take boolean not null default true,
    notifies_on_comment boolean not null default true,
    shares_listening boolean not null default true,
    created_at timestamptz(3) not null default now()
  );

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    token_hash text not null unique,
    last_used_at timestamptz(3) not null default now(),
    created_at timestamptz(3) not null default now()
  );
  create index on sessions (user_id);

  create table sign_in_codes (
    code_hash text primary key,
    email text not null,
    invite_token text,
    expires_at timestamptz(3) not null
  );
`

const ALBUM_TABLES = `
  create domain colour as text
    check (value in ('none', 'red', 'orange', 'yellow', 'green', 'blue', 'purple'));

  create table deletions (
    id uuid primary key default gen_random_uuid(),
    album_id uuid not null,
    deleted_by uuid references users on delete set null,
    deleted_at timestamptz(3) not null default clock_timestamp()
  );
  create index on deletions (album_id);
  create index on deletions (deleted_by);
  create index on deletions (deleted_at);

  create table albums (
    id uuid primary key default gen_random_uuid(),
    title text not null check (char_length(title) between 1 and 80),
    cover_key uuid,
    revision integer not null default 0,
    deletion_id uuid references deletions,
    created_by uuid references users on delete set null,
    created_at timestamptz(3) not null default now(),
    updated_at timestamptz(3) not null default now()
  );
  create index on albums (created_by);
  create index on albums (deletion_id) where deletion_id is not null;

  alter table deletions add foreign key (album_id) references albums on delete cascade;

  create table memberships (
    album_id uuid not null references albums on delete cascade,
    user_id uuid not null references users on delete cascade,
    sort_index integer not null default 0,
    joined_at timestamptz(3) not null default clock_timestamp(),
    primary key (album_id, user_id)
  );
  create index on memberships (user_id);

  create table invites (
    token text primary key check (char_length(token) = 22),
    album_id uuid not null references albums on delete cascade,
    created_by uuid not null references users on delete cascade,
    expires_at timestamptz(3) not null
  );
  create index on invites (album_id);
  create index on invites (created_by);

  create table tracks (
    id uuid primary key,
    album_id uuid not null references albums,
    title text not null check (char_length(title) between 1 and 120),
    colour colour not null default 'none',
    main_take_id uuid,
    sort_index integer not null default 0,
    deletion_id uuid references deletions,
    created_by uuid references users on delete set null,
    created_at timestamptz(3) not null default clock_timestamp(),
    unique (album_id, id)
  );
  create index on tracks (album_id) where deletion_id is null;
  create index on tracks (created_by);
  create index on tracks (main_take_id) where main_take_id is not null;
  create index on tracks (deletion_id) where deletion_id is not null;
`

// No foreign key cascades into takes: a take's row is erased only together with its files.
const TAKE_TABLES = `
  create table takes (
    id uuid primary key,
    album_id uuid not null,
    track_id uuid not null,
    uploader_id uuid not null references users,
    name text not null check (char_length(name) between 1 and 120),
    colour colour not null default 'none',
    source_type text not null check (source_type in ('recording', 'import')),
    recorded_at timestamptz(3) not null,
    time_zone text not null,
    duration_ms integer not null default 0 check (duration_ms >= 0),
    trim_start_ms integer not null default 0 check (trim_start_ms >= 0),
    tempo_bpm integer check (tempo_bpm between 30 and 300),
    status text not null default 'uploading'
      check (status in ('uploading', 'processing', 'ready', 'failed')),
    failure_code text check ((failure_code is not null) = (status = 'failed')),
    progressed_at timestamptz(3) not null default now(),
    source_key uuid not null default gen_random_uuid(),
    source_extension text,
    source_byte_count bigint,
    received_bytes bigint not null default 0 check (received_bytes between 0 and source_byte_count),
    aac_key uuid not null default gen_random_uuid(),
    aac_byte_count bigint,
    thumbnail_peaks json,
    beats integer[],
    beats_status text check (beats_status in ('processing', 'ready', 'failed')),
    beat_offset_fix integer not null default 0 check (beat_offset_fix between 0 and 7),
    beat_rate_multiplier real not null default 1 check (beat_rate_multiplier in (0.5, 1, 2)),
    deletion_id uuid references deletions,
    created_at timestamptz(3) not null default clock_timestamp(),
    foreign key (album_id, track_id) references tracks (album_id, id)
  );
  create index on takes (album_id);
  create index on takes (track_id);
  create index on takes (album_id) include (duration_ms) where deletion_id is null;
  create index on takes (uploader_id) include (duration_ms)
    where deletion_id is null and status <> 'failed';
  create index on takes (uploader_id);
  create index on takes (deletion_id) where deletion_id is not null;
  create index on takes (status) where status in ('uploading', 'processing');

  alter table tracks add foreign key (main_take_id) references takes on delete set null;

  create table take_analyses (
    take_id uuid primary key references takes on delete cascade,
    peaks json not null,
    fine_peaks json not null,
    packet_index json not null
  );

  create table erased_takes (
    id uuid primary key,
    uploader_id uuid not null references users on delete cascade,
    erased_at timestamptz(3) not null default now()
  );
  create index on erased_takes (uploader_id);

  create table comments (
    id uuid primary key,
    take_id uuid not null references takes on delete cascade,
    author_id uuid references users on delete set null,
    parent_id uuid references comments on delete cascade,
    at_ms integer not null check (at_ms >= 0),
    body text not null check (char_length(body) <= 2000),
    done boolean not null default false,
    is_deleted boolean not null default false check (is_deleted = (body = '')),
    created_at timestamptz(3) not null default clock_timestamp(),
    edited_at timestamptz(3)
  );
  create index on comments (take_id, created_at);
  create index on comments (take_id) where parent_id is null and not done and not is_deleted;
  create index on comments (author_id);
  create index on comments (parent_id) where parent_id is not null;

  create table opened_takes (
    take_id uuid not null references takes on delete cascade,
    user_id uuid not null references users on delete cascade,
    seen_comment_at timestamptz(3),
    primary key (take_id, user_id)
  );
  create index on opened_takes (user_id);

  create table listening_entries (
    album_id uuid not null,
    user_id uuid not null,
    take_id uuid not null references takes on delete cascade,
    played_at timestamptz(3) not null default now(),
    primary key (album_id, user_id),
    foreign key (album_id, user_id) references memberships on delete cascade
  );
  create index on listening_entries (take_id);
  create index on listening_entries (user_id);
`

const INFRASTRUCTURE_TABLES = `
  create table rate_limits (
    key_hash text primary key,
    attempt_count integer not null,
    expires_at timestamptz(3) not null
  );

  create table job_heartbeats (
    job_id uuid primary key,
    queue_name text not null,
    updated_at timestamptz(3) not null default now()
  );

  -- The Socket.IO adapter's table, for events that exceed the payload limit of NOTIFY.
  create table socket_io_attachments (
    id bigserial primary key,
    created_at timestamptz not null default now(),
    payload bytea
  );
`

export async function up (knex) {
  for (const statements of [ACCOUNT_TABLES, ALBUM_TABLES, TAKE_TABLES, INFRASTRUCTURE_TABLES]) {
    await knex.raw(statements)
  }
}

export async function down (knex) {
  await knex.raw(`
    drop table socket_io_attachments, job_heartbeats, rate_limits, listening_entries, opened_takes,
      comments, erased_takes, take_analyses, takes, tracks, invites, memberships, albums,
      deletions, sign_in_codes, sessions, users;
    drop domain colour;
  `)
}
