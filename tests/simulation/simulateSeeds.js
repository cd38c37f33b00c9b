// A child process of simulate.js. It runs the seeds in its arguments and reports each result.
import { runSimulation, startSimulationServer } from './runSimulation.js';

const [operationCount, ...seeds] = process.argv.slice(2).map(Number);
const server = await startSimulationServer();

for (const seed of seeds) {
  try {
    process.send({ seed, counts: await runSimulation(server, { seed, operationCount }) });
  } catch (error) {
    process.send({ seed, failure: error.stack });
  }
}
await server.stopTestServer();
