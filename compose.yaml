# The server and its database. Fill in .env first, and put a proxy with TLS in front of port 3000.
services:
  server:
    build: .
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://turboprop:${POSTGRES_PASSWORD:?Set it in .env}@database/turboprop
      TRUST_PROXY: ${TRUST_PROXY:-1}
    ports:
      - 127.0.0.1:3000:3000
    volumes:
      # For feed files, such as WINDS_FEED=/feeds/winds.grib2.
      - ./feeds:/feeds:ro
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: turboprop
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U turboprop
      interval: 5s
      retries: 12

volumes:
  database:
