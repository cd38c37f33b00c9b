import cors from 'cors';
import { createApp } from '../server/app.js';
import { createLogger } from '../server/config/createLogger.js';
import { connectDatabase } from '../server/config/database.js';
import { runCommand } from '../server/scripts/runCommand.js';
import { startServer, stopOnSignal } from '../server/startServer.js';
import { loadDevConfig } from './loadDevConfig.js';
import { prepareDatabase } from './prepareDatabase.js';

const PREFLIGHT_MAX_AGE_S = 600;

// The preview calls the API on its own host name, at another port.
const allowPreviewOrigin = cors(({ headers }, callback) => {
  const isSameHost =
    URL.parse(headers.origin)?.hostname === URL.parse(`http://${headers.host}`)?.hostname;
  callback(null, { origin: isSameHost, exposedHeaders: '*', maxAge: PREFLIGHT_MAX_AGE_S });
});

await runCommand(async () => {
  const config = loadDevConfig(process.env);
  await prepareDatabase(config);

  const logger = createLogger({ level: process.env.LOG_LEVEL || 'warn' });
  const dependencies = { config, logger, database: connectDatabase(config.databaseUrl, logger) };
  const app = createApp(dependencies);
  const handleRequest = (request, response) =>
    allowPreviewOrigin(request, response, () => app(request, response));

  const server = await startServer(handleRequest, dependencies);
  stopOnSignal(server, dependencies);
  console.log(`The API is listening on http://${config.host}:${server.port}`);
});
