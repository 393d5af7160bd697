export default `
  create table apple_grants (
    apple_sub text primary key,
    name text,
    sealed_refresh_token text
  );

  create table apple_nonces (
    nonce text primary key,
    expires_at timestamptz not null
  );
  create index on apple_nonces (expires_at);
`;
