#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a new PostgreSQL, which is removed afterwards.
# TEST_DATABASE_RESTART is a command that crashes and restarts it.
set -euo pipefail

bin=$(ls -d /usr/lib/postgresql/*/bin 2>/dev/null | sort -V | tail -n 1 || true)
bin=${bin:-$(pg_config --bindir)}
folder=$(mktemp -d)
as_owner=(env -C "$folder")
if [ "$(id -u)" = 0 ]; then
  # PostgreSQL refuses to run as root.
  chown postgres "$folder"
  as_owner+=(runuser -u postgres --)
fi
pg_ctl=("${as_owner[@]}" "$bin/pg_ctl" --silent --wait -D "$folder/data" -l "$folder/log")
trap '"${pg_ctl[@]}" stop -m immediate; rm -rf "$folder"' EXIT

"${as_owner[@]}" "$bin/initdb" -D "$folder/data" -U postgres -A trust -E UTF8 --locale=C.UTF-8 \
  --no-sync >/dev/null
# It listens only on a socket in its own folder, so it needs no port and no password.
"${pg_ctl[@]}" start -o "-k $folder -c listen_addresses= -c max_connections=200"

export TEST_DATABASE_URL="postgres://postgres@localhost/postgres?host=$folder"
export TEST_DATABASE_RESTART="${pg_ctl[*]} restart -m immediate"
"$@"
