import type { FastifyRequest } from "fastify";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import type { Database } from "./database";
import type { Job } from "./jobs";
import type { Settings } from "./settings";

declare module "fastify" {
  interface FastifyRequest {
    /** Set by `requireAccount`, and empty on a route without it. */
    accountId: string;
  }
}

/** What the frame hands to each subject. */
export interface ServerContext extends Database {
  settings: Settings;
  /** Milliseconds since 1970. */
  now: () => number;
  /** An `onRequest` hook that refuses anyone who is not signed in. */
  requireAccount: (request: FastifyRequest) => Promise<void>;
  /** For what lives outside the database: rows go with the account, by cascade. */
  onAccountDeleted: (cleanUp: (accountId: string) => Promise<void>) => void;
  /** Runs at start and then on its interval, in one process at a time. */
  schedule: (job: Job) => void;
}

export type Subject = FastifyPluginAsyncZod<ServerContext>;
