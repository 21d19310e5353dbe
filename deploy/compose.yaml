# The product behind Caddy, which gets and renews the TLS certificate. Settings go in .env, beside this file.
# Both use the host's network, so that the console and the metrics stay on the host's loopback
# and Caddy sees each family's real address.
services:
  storytelling:
    build: ..
    restart: unless-stopped
    init: true
    network_mode: host
    env_file: .env
    environment:
      HOST: 127.0.0.1
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in .env}
      TRUSTED_PROXIES: 127.0.0.1
    volumes:
      - data:/data
      - backups:/backups
      - ./keys:/keys:ro

  caddy:
    image: caddy:2
    restart: unless-stopped
    network_mode: host
    command: caddy reverse-proxy --from ${DOMAIN} --to 127.0.0.1:8080
    volumes:
      - certificates:/data

volumes:
  data:
  backups:
  certificates:
