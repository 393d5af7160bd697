export default `
  create table imports (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    file_name text not null,
    state text not null,
    created_at timestamptz not null,
    total_files integer,
    read_files integer not null default 0,
    imported integer not null default 0,
    duplicates integer not null default 0,
    skipped integer not null default 0,
    failed_count integer not null default 0,
    failed jsonb not null default '[]'
  );
  create index on imports (user_id, created_at);
  create index imports_receiving on imports (created_at) where state = 'receiving';

  create table upload_chunks (
    import_id uuid not null references imports on delete cascade,
    position integer not null,
    bytes bytea not null,
    primary key (import_id, position)
  );
  alter table upload_chunks alter bytes set storage external;
`;
