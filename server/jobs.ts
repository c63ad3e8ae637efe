import { setTimeout as sleep } from "node:timers/promises";
import type { FastifyBaseLogger } from "fastify";
import type { Pool } from "pg";
import { withOwnConnection } from "./database";

export interface Job {
  name: string;
  everyMs: number;
  /** The signal fires when the server is shutting down. */
  run(signal: AbortSignal): Promise<unknown>;
}

export function createJobs(pool: Pool, log: FastifyBaseLogger) {
  const jobs = new Map<string, Job>();
  const shutdown = new AbortController();
  const { signal } = shutdown;
  let loops: Promise<unknown> = Promise.resolve();

  /** Does nothing while another process is running the same job. */
  async function run(name: string) {
    const job = jobs.get(name);
    if (!job) throw new Error(`No job is named ${name}.`);
    await withOwnConnection(pool, async (client) => {
      const { rows } = await client.query<{ locked: boolean }>(
        "select pg_try_advisory_lock(hashtext($1)) as locked",
        [`job ${name}`],
      );
      if (rows[0]?.locked) await job.run(signal);
    });
  }

  async function repeat({ name, everyMs }: Job) {
    while (!signal.aborted) {
      await run(name).catch((err: unknown) => {
        if (!signal.aborted) log.error({ job: name, err }, "job failed");
      });
      await sleep(everyMs, undefined, { signal });
    }
  }

  return {
    run,
    add(job: Job) {
      jobs.set(job.name, job);
    },
    start() {
      loops = Promise.allSettled([...jobs.values()].map(repeat));
    },
    async stop() {
      shutdown.abort();
      await loops;
    },
  };
}
