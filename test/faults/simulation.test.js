import {expect, it, onTestFinished} from 'vitest';
import {createEnvironment, startSimulationBackend} from './environment';
import {runSimulation} from './simulation';

const MEMBER_COUNT = 5;
const QUICK_RUN = {operationCount: 600, timeoutMs: 5 * 60_000};
const LONG_RUN = {operationCount: 10_000, timeoutMs: 20 * 60_000};

// Vitest sets MODE from `--mode`.
const {operationCount, timeoutMs} =
  process.env.MODE === 'faults-long' ? LONG_RUN : QUICK_RUN;
const seed = Number(process.env.SEED ?? 1);

it(
  `keeps every guarantee over ${operationCount} operations with seed ${seed}`,
  {timeout: timeoutMs},
  async () => {
    const backend = await startSimulationBackend();
    onTestFinished(backend.stopBackend);
    const environment = await createEnvironment(backend, MEMBER_COUNT);
    onTestFinished(environment.dispose);

    const summary = await runSimulation(environment, {operationCount, seed});

    console.log({instanceCount: backend.instances.length, ...summary});
    expect(summary.operationCount).toBeGreaterThanOrEqual(operationCount);
  },
);
