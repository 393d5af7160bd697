export default `
  create table thresholds (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    kind text not null,
    value double precision not null,
    "from" date not null,
    unique (user_id, kind, "from")
  );
`;
