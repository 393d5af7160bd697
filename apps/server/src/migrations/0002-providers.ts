export default `
create table provider_links (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  provider text not null,
  athlete_id text,
  epoch integer not null default 0,

  tokens_enc text,
  refreshed_at timestamptz not null,
  refresh_lease_until timestamptz,

  problem text,
  problem_since timestamptz,
  missing_permissions text[] not null,
  is_access_check_due boolean not null default false,
  closes_at timestamptz,
  ignores_before timestamptz,

  is_importing boolean not null default false,
  listing jsonb,
  listing_count integer not null default 0,
  reached_back_to timestamptz,
  failed_steps integer not null default 0,
  resumes_at timestamptz,
  last_push_at timestamptz,
  last_sync_at timestamptz,
  last_full_listing_at timestamptz,
  next_check_at timestamptz not null,

  unique (user_id, provider),
  unique (provider, athlete_id)
);
create index on provider_links (next_check_at);

create table link_attempts (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  provider text not null,
  return_to text not null,
  state_hash text unique,
  verifier_enc text not null,
  ticket_hash text unique,
  grant_enc text,
  expires_at timestamptz not null
);
create index on link_attempts (user_id);

create table provider_records (
  link_id uuid not null references provider_links on delete cascade,
  external_id text not null,
  status text not null default 'unread',
  skip_cause text,
  name text,
  start_at timestamptz,
  revision text,
  hints jsonb not null default '{}',
  listed_in integer,
  needs_fetch boolean not null default false,
  needs_efforts boolean not null default false,
  is_urgent boolean not null default false,
  event_count integer not null default 0,
  attempts integer not null default 0,
  retry_at timestamptz,
  failure text,
  primary key (link_id, external_id)
);
create index on provider_records (link_id, start_at) where needs_fetch;
create index on provider_records (link_id, start_at) where needs_efforts;
create index on provider_records (link_id) where is_urgent;

create table provider_pushes (
  id bigint generated always as identity primary key,
  link_id uuid not null references provider_links on delete cascade,
  payload bytea not null
);
alter table provider_pushes alter payload set storage external;
create index on provider_pushes (link_id, id);

create table provider_quotas (
  provider text primary key,
  ledger jsonb not null
);
`;
