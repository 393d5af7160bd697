export default `
  create table goals (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    type text not null,
    target double precision not null,
    period text not null,
    start_date date not null,
    position bigint generated always as identity
  );
  create index on goals (user_id);

  -- The comparison reads other riders' speeds from this index alone.
  create index rides_comparable on rides (user_id, local_date)
    include (tier, distance_m, moving_s, sources)
    where kind = 'outdoor' and tier is not null and moving_s > 0;
`;
