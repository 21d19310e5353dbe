FROM node:22-bookworm AS build
COPY --from=rust:1.95-bookworm /usr/local/cargo /usr/local/cargo
COPY --from=rust:1.95-bookworm /usr/local/rustup /usr/local/rustup
ENV CARGO_HOME=/usr/local/cargo RUSTUP_HOME=/usr/local/rustup PATH=/usr/local/cargo/bin:$PATH
WORKDIR /source
COPY . .
RUN npm pack \
 && npm install --global --prefix /opt/storytelling ./children-storytelling-*.tgz \
 && rm /opt/storytelling/lib/node_modules/children-storytelling/dist/demo.js

FROM node:22-bookworm-slim
RUN apt-get update \
 && apt-get install --yes --no-install-recommends ca-certificates \
 && rm -rf /var/lib/apt/lists/* \
 && install --directory --owner node /data /backups
COPY --from=build /opt/storytelling /opt/storytelling
ENV PATH=/opt/storytelling/bin:$PATH HOST=0.0.0.0 DATA_DIR=/data BACKUP_DIR=/backups
USER node
EXPOSE 8080
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:8080/health').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["storytelling"]
CMD ["serve"]
