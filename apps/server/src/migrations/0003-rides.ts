export default `
  create table bikes (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    name text not null,
    named_by text not null
  );
  create index on bikes (user_id);

  create table bike_aliases (
    user_id uuid not null references users on delete cascade,
    source text not null,
    external_id text not null,
    bike_id uuid references bikes on delete set null,
    primary key (user_id, source, external_id)
  );
  create index on bike_aliases (bike_id);

  create table rides (
    id uuid primary key,
    user_id uuid not null references users on delete cascade,
    provider text not null,
    external_id text not null,
    sources text[] not null,
    name text,
    kind text not null,
    bike_id uuid references bikes on delete set null,
    name_edit text,
    kind_edit text,
    is_bike_edited boolean not null default false,
    visibility text not null,
    start_at timestamptz not null,
    timezone text not null,
    utc_offset_s integer not null,
    local_date date not null,
    is_zone_borrowed boolean not null,
    distance_m double precision,
    moving_s integer,
    elapsed_s integer,
    climb_m double precision,
    tier text,
    avg_power_w double precision,
    np_w double precision,
    avg_hr double precision,
    avg_cadence double precision,
    device_name text,
    device_ftp_w integer,
    best_twenty_minutes_w double precision,
    ftp_w integer,
    max_hr integer,
    tss double precision,
    ifactor double precision,
    power_zone_s integer[],
    hr_zone_s integer[],
    stream_id uuid,
    stream_state text not null,
    polyline text,
    start_lat double precision,
    start_lon double precision,
    ends jsonb not null,
    min_lat double precision,
    max_lat double precision,
    min_lon double precision,
    max_lon double precision
  );
  create index on rides (user_id, start_at, id);
  create index on rides (bike_id) where bike_id is not null;
  create index rides_zone on rides (user_id, is_zone_borrowed, start_at, id);
  create index rides_shared on rides (user_id, start_at, id) where visibility = 'followers';

  -- A copy is written before its ride, which is derived from it.
  create table copies (
    id uuid primary key,
    user_id uuid not null references users on delete cascade,
    ride_id uuid not null references rides on delete cascade deferrable initially deferred,
    source text not null,
    external_id text not null,
    start_at timestamptz not null,
    distance_m double precision,
    bike_external_id text,
    summary jsonb not null,
    stream_state text not null,
    arrival bigint generated always as identity,
    unique (user_id, source, external_id)
  );
  create index on copies (ride_id);
  create index on copies (user_id, start_at);

  create table streams (
    id uuid primary key,
    copy_id uuid not null unique references copies on delete cascade,
    start_at timestamptz not null,
    facts jsonb not null,
    seconds_at_watt bytea,
    seconds_at_hr bytea,
    bytes bytea not null
  );
  alter table streams alter bytes set storage external;

  create table likely_pairs (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    first_ride_id uuid not null references rides on delete cascade,
    second_ride_id uuid not null references rides on delete cascade,
    is_dismissed boolean not null default false,
    unique (first_ride_id, second_ride_id)
  );
  create index on likely_pairs (user_id);
  create index on likely_pairs (second_ride_id);
`;
