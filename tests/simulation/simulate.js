import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseIntegerOptions } from '../support/parseIntegerOptions.js';

const options = parseIntegerOptions({
  'first-seed': 1,
  seeds: 200,
  operations: 500,
  processes: availableParallelism(),
});
const totals = {};
let passedSeedCount = 0;

function recordResult({ seed, counts, failure }) {
  if (failure) {
    const command = `npm run simulate -- --first-seed ${seed} --seeds 1 --operations ${options.operations}`;
    console.error(`Seed ${seed} FAILED. To repeat it: ${command}\n${failure}`);
    return;
  }
  passedSeedCount += 1;
  for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
  console.log(`Seed ${seed} passed`);
}

function runChildProcess(seeds) {
  const child = fork(new URL('./simulateSeeds.js', import.meta.url), [
    options.operations,
    ...seeds,
  ]);
  child.on('message', recordResult);
  return once(child, 'close');
}

const seeds = Array.from(
  { length: options.seeds },
  (_value, index) => options['first-seed'] + index,
);
const processCount = Math.min(options.processes, seeds.length);
await Promise.all(
  Array.from({ length: processCount }, (_value, processIndex) =>
    runChildProcess(seeds.filter((seed) => seed % processCount === processIndex)),
  ),
);

for (const name of Object.keys(totals).sort()) {
  console.log(`${String(totals[name]).padStart(8)}  ${name}`);
}
console.log(`${passedSeedCount} of ${seeds.length} seeds passed.`);
process.exitCode = passedSeedCount === seeds.length ? 0 : 1;
