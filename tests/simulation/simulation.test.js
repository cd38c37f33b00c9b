import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { OPERATIONS } from '@pheri/domain/sync/operations.js';
import { runSimulation, startSimulationServer } from './runSimulation.js';
import { PAYLOAD_BUILDERS } from './workload/buildIntents.js';

const SEEDS = [1, 2];
const OPERATION_COUNT = 500;

const server = await startSimulationServer();
after(server.stopTestServer);

for (const seed of SEEDS) {
  test(`seed ${seed} ends with nothing lost, doubled or out of balance`, async () => {
    const counts = await runSimulation(server, { seed, operationCount: OPERATION_COUNT });

    assert.ok(counts['operation.ok'] > OPERATION_COUNT / 2, 'Most operations were rejected');
  });
}

test('a seed repeats its run on another database', async (context) => {
  const otherServer = await startSimulationServer();
  context.after(otherServer.stopTestServer);
  const options = { seed: 4, operationCount: 150 };

  assert.deepEqual(await runSimulation(server, options), await runSimulation(otherServer, options));
});

test('the workload covers every operation', () => {
  assert.deepEqual(Object.keys(PAYLOAD_BUILDERS).sort(), Object.keys(OPERATIONS).sort());
});
