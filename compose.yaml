# Production on one machine. Put the settings of docs/operations.md in .env, and a proxy that
# ends TLS in front of port 3000.
x-server: &server
  build: .
  init: true
  restart: unless-stopped
  stop_grace_period: 30s
  env_file: .env
  volumes:
    - files:/data
  depends_on:
    database:
      condition: service_healthy

x-settings: &settings
  PUBLIC_URL: ${PUBLIC_URL:?The https address at which riders reach the service}
  DATABASE_URL: postgres://terrain@database/terrain
  PGPASSWORD: ${POSTGRES_PASSWORD:?A password for the database}
  PORT: 3000
  DATA_DIR: /data

services:
  api:
    <<: *server
    environment:
      <<: *settings
      ROLE: api
    ports:
      - 127.0.0.1:3000:3000

  worker:
    <<: *server
    environment:
      <<: *settings
      ROLE: worker
    deploy:
      replicas: 2

  database:
    image: postgres:15
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: terrain
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username terrain
      interval: 5s

volumes:
  database:
  files:
