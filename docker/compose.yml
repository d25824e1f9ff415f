# One server on PostgreSQL, behind Caddy, which gets and renews the HTTPS certificate.
# Put DOMAIN, POSTGRES_PASSWORD (letters and digits) and any other settings in docker/.env.
name: hunting-group-map

services:
  server:
    build:
      context: ..
      dockerfile: docker/Dockerfile
    env_file: .env
    environment:
      PUBLIC_URL: https://${DOMAIN:?}
      DATABASE_URL: postgres://hunting:${POSTGRES_PASSWORD:?}@database/hunting
      TRUSTED_PROXIES: 1
    # For trail cameras, set SMTP_PORT=2525, FTP_PORT=2121 and FTP_PUBLIC_IP, and publish these.
    # ports: ["25:2525", "2121:2121", "50000-50099:50000-50099"]
    volumes:
      - files:/data
    depends_on:
      database:
        condition: service_healthy
    stop_grace_period: 25s
    restart: unless-stopped

  database:
    image: postgres:17
    environment:
      POSTGRES_USER: hunting
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U hunting
      interval: 5s
    restart: unless-stopped

  proxy:
    image: caddy:2
    command: caddy reverse-proxy --from ${DOMAIN:?} --to server:3000
    ports:
      - 80:80
      - 443:443
    volumes:
      - certificates:/data
    restart: unless-stopped

volumes:
  files:
  database:
  certificates:
