import type { FastifyCorsOptions } from "@fastify/cors";

/** The web build is served from another port. Phones send no origin. */
export const CORS_OPTIONS: FastifyCorsOptions = {
  origin: /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/,
  methods: ["GET", "HEAD", "POST", "PUT", "DELETE"],
  exposedHeaders: ["retry-after"],
  maxAge: 3600,
};
