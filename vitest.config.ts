import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("src", import.meta.url)) } },
  test: {
    include: ["{core,server,src,dev,test}/**/*.test.ts"],
    exclude: ["**/node_modules/**", "test/phone/**"],
    // Capped, because each worker opens its own PostgreSQL connection pool.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
