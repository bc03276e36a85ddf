// Usage: npm run simulate:walks -- [--api URL] [--routes COUNT] [--noise METRES] [--seed NUMBER]
import { parseArgs } from 'node:util';

import { simulateWalks } from './simulateWalks';

const MAX_REROUTED_FRACTION = 0.01;

function parsePositiveNumber(name: string, text: string): number {
  const value = Number(text);
  if (!(value > 0)) throw new Error(`--${name} must be a positive number, not "${text}"`);
  return value;
}

async function runSimulation() {
  const { values } = parseArgs({
    options: {
      api: { type: 'string', default: 'http://localhost:4000' },
      routes: { type: 'string', default: '200' },
      noise: { type: 'string', default: '10' },
      seed: { type: 'string', default: '1' },
    },
  });
  const report = await simulateWalks({
    apiUrl: values.api,
    routeCount: parsePositiveNumber('routes', values.routes),
    noiseM: parsePositiveNumber('noise', values.noise),
    seed: parsePositiveNumber('seed', values.seed),
  });
  console.log(report);

  const hasPassed =
    report.failedTourTitles.length === 0 &&
    report.arrivalCount === report.routeCount &&
    report.reroutedWalkCount < MAX_REROUTED_FRACTION * report.routeCount;
  if (!hasPassed) process.exitCode = 1;
}

runSimulation().catch((error: unknown) => {
  console.error(`The simulation failed: ${String(error)}`);
  process.exitCode = 1;
});
