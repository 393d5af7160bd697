export default `
  create table users (
    id uuid primary key default gen_random_uuid(),
    apple_sub text not null unique,
    display_name text not null,
    units text not null default 'metric',
    rest_hr integer,
    default_visibility text not null default 'private',
    pro_expires_at timestamptz,
    privacy_secret uuid not null default gen_random_uuid(),
    history_version bigint not null default 0,
    is_sample boolean not null default false,
    created_at timestamptz not null
  );

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    token_hash bytea not null unique,
    created_at timestamptz not null
  );
  create index on sessions (user_id);
`;
