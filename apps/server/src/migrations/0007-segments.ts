export default `
  create table segments (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    provider text,
    external_id text,
    name text not null,
    polyline text,
    length_m double precision not null,
    avg_grade_pct double precision,
    is_private boolean not null,
    provider_star boolean not null default false,
    rider_star boolean,
    is_matched boolean not null,
    arrival bigint generated always as identity,
    unique (user_id, provider, external_id)
  );

  create table efforts (
    id uuid primary key default gen_random_uuid(),
    segment_id uuid not null references segments on delete cascade,
    copy_id uuid not null references copies on delete cascade,
    elapsed_s integer not null,
    reported_start_at timestamptz,
    reported_power_w double precision,
    reported_hr double precision,
    stream_id uuid,
    start_idx integer,
    end_idx integer,
    avg_power_w double precision,
    avg_hr double precision
  );
  create index on efforts (segment_id);
  create unique index on efforts (copy_id, segment_id, stream_id, start_idx)
    where reported_start_at is null;
  create index on efforts (copy_id);

  create table matched_rides (
    ride_id uuid primary key references rides on delete cascade,
    stream_id uuid not null
  );
`;
