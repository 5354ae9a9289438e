#!/usr/bin/env bash
# A scratch PostgreSQL cluster on loopback, for tests and benchmarks.
# Usage: scripts/postgres.sh start|stop FOLDER PORT
set -euo pipefail
action=$1 folder=$2 port=${3:-}
binaries=$(find /usr/lib/postgresql -maxdepth 2 -name bin | sort -V | tail -n 1)

# PostgreSQL refuses to run as root.
run=()
if [ "$(id -u)" = 0 ]; then run=(runuser -u postgres --); fi
mkdir -p "$folder"
cd "$folder"

if [ "$action" = stop ]; then
  exec "${run[@]}" "$binaries/pg_ctl" stop --pgdata . --mode fast --silent
fi
if [ ! -f PG_VERSION ]; then
  if [ "$(id -u)" = 0 ]; then chown postgres .; fi
  "${run[@]}" "$binaries/initdb" --pgdata . --username postgres --auth trust --encoding UTF8 --locale C.UTF-8 >/dev/null
fi
"${run[@]}" "$binaries/pg_ctl" start --pgdata . --log server.log --wait --silent \
  --options "-p $port -h 127.0.0.1 -k '' -N 400"
