import * as fc from 'fast-check';

import { expectInvariants } from './invariants';
import { runScenario, scenarioArbitrary } from './scenario';

const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);
const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 10);

const seeds = Array.from({ length: RUN_COUNT }, (_, index) => FIRST_SEED + index);

// A seed fixes the steps but not the timing of real requests, so a failure is not shrunk.
test.each(seeds)('devices agree with the server and lose no tap, with seed %i', async seed => {
  const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
    await expectInvariants(await runScenario(scenario));
  });

  await fc.assert(property, { seed, numRuns: 1, unbiased: true, endOnFailure: true });
});
