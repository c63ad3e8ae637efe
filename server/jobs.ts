import { setTimeout as sleep } from "node:timers/promises";
import type { FastifyBaseLogger } from "fastify";
import type { Pool } from "pg";
import { withDedicatedConnection } from "./database";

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
  async function runJob(name: string) {
    const job = jobs.get(name);
    if (!job) throw new Error(`No job is named ${name}.`);
    const lockKey = `job ${name}`;
    await withDedicatedConnection(pool, async (client) => {
      const { rows } = await client.query<{ locked: boolean }>(
        "select pg_try_advisory_lock(hashtext($1)) as locked",
        [lockKey],
      );
      if (!rows[0]?.locked) return;
      try {
        await job.run(signal);
      } finally {
        // Closing the connection also releases the lock, but too late for an immediate next run.
        await client.query("select pg_advisory_unlock(hashtext($1))", [
          lockKey,
        ]);
      }
    });
  }

  async function repeat({ name, everyMs }: Job) {
    while (!signal.aborted) {
      await runJob(name).catch((err: unknown) => {
        if (!signal.aborted) log.error({ job: name, err }, "job failed");
      });
      await sleep(everyMs, undefined, { signal });
    }
  }

  return {
    run: runJob,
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
