export default `
  create table follows (
    follower_id uuid not null references users on delete cascade,
    followee_id uuid not null references users on delete cascade,
    created_at timestamptz not null,
    primary key (follower_id, followee_id)
  );
  create index on follows (followee_id);

  create table blocks (
    blocker_id uuid not null references users on delete cascade,
    blocked_id uuid not null references users on delete cascade,
    primary key (blocker_id, blocked_id)
  );
  create index on blocks (blocked_id);

  create table smiles (
    ride_id uuid not null references rides on delete cascade,
    user_id uuid not null references users on delete cascade,
    created_at timestamptz not null,
    primary key (ride_id, user_id)
  );
  create index on smiles (user_id);

  create table comments (
    id uuid primary key,
    ride_id uuid not null references rides on delete cascade,
    user_id uuid not null references users on delete cascade,
    body text not null,
    created_at timestamptz not null,
    deleted_at timestamptz
  );
  create index on comments (ride_id, created_at);
  create index on comments (user_id);

  -- Rider search goes by the beginnings of the words of a name.
  create index users_name_words on users using gin (to_tsvector('simple', display_name));
  create index users_name on users (lower(display_name) text_pattern_ops);
  create index users_sample on users (display_name) where is_sample;
`;
