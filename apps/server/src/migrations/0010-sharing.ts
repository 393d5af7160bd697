export default `
  create table share_links (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    token_hash bytea not null unique,
    sealed_token text not null,
    label text,
    includes_all_routes boolean not null,
    created_at timestamptz not null,
    revoked_at timestamptz
  );
  create index on share_links (user_id);
`;
