FROM node:22-bookworm-slim AS build
WORKDIR /app
COPY . .
RUN npm ci && npm run build

FROM node:22-bookworm-slim
ENV NODE_ENV=production HOST=0.0.0.0
WORKDIR /app
COPY package.json package-lock.json ./
COPY core/package.json core/
COPY backend/package.json backend/
RUN npm ci --omit=dev --workspace backend && npm cache clean --force
COPY backend/migrations backend/migrations
COPY --from=build /app/backend/dist backend/dist
COPY --from=build /app/mobile/dist mobile/dist
USER node
EXPOSE 3000
HEALTHCHECK --interval=10s --start-period=30s \
  CMD ["node", "-e", "fetch('http://127.0.0.1:3000/health/ready').then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "backend/dist/server.js"]
