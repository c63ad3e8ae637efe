import { afterAll, test } from "vitest";
import {
  runSimulation,
  startSimulationServer,
} from "./simulation/runSimulation";

const seedCount = Number(process.env.SIMULATION_SEEDS ?? 10);
const seeds = Array.from({ length: seedCount }, (_, index) => index + 1);

const server = await startSimulationServer();
afterAll(() => server.close());

test.each(seeds)("three devices converge and lose no edit, seed %i", (seed) =>
  runSimulation(server, seed),
);
