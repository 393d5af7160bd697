export default `
  create table weather (
    stream_id uuid primary key references streams on delete cascade,
    user_id uuid not null references users on delete cascade,
    hours jsonb,
    source text not null,
    fetched_at timestamptz,
    due_at timestamptz
  );
  create index on weather (user_id, due_at);

  create table weather_days (
    key text primary key,
    stream_id uuid not null references streams on delete cascade,
    hours jsonb not null,
    expires_at timestamptz not null
  );
  create index on weather_days (stream_id);
  create index on weather_days (expires_at);
`;
