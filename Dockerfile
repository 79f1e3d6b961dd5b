FROM node:24-bookworm-slim AS build
WORKDIR /app
ENV EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1 TURBO_TELEMETRY_DISABLED=1
COPY . .
RUN corepack enable && pnpm install --frozen-lockfile && pnpm run build

# The command is one bundle, so the image needs no node_modules.
FROM node:24-bookworm-slim
WORKDIR /app
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000
COPY --from=build /app/package.json ./
COPY --from=build /app/bin/turboprop bin/
COPY --from=build /app/apps/cli/dist apps/cli/dist
COPY --from=build /app/apps/mobile/dist/web apps/mobile/dist/web
USER node
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health/ready`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["bin/turboprop", "serve"]
