import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { DEFAULT_LIMITS } from './config/limits.js';
import { createAuthenticator, requireBusiness } from './middleware/authentication.js';
import { createErrorHandler, handleUnknownRoute } from './middleware/errorHandlers.js';
import { createRequestLogger } from './middleware/createRequestLogger.js';
import { createAccountRouter } from './routes/account.js';
import { createAuthRouter } from './routes/auth.js';
import { createExportsRouter } from './routes/exports.js';
import { createHealthRouter } from './routes/health.js';
import { createImportsRouter } from './routes/imports.js';
import { createLedgerRouter } from './routes/ledger.js';
import { createMediaRouter } from './routes/media.js';
import { createOverviewRouter } from './routes/overview.js';
import { createRecordsRouter } from './routes/records.js';
import { createReportsRouter } from './routes/reports.js';
import { createSyncRouter } from './routes/sync.js';
import { createUsersRouter } from './routes/users.js';

const getSystemTime = () => new Date().toISOString();

/** Builds the Express app. `limits` overrides any of `DEFAULT_LIMITS`. */
export function createApp({ config, database, logger, limits, getNow = getSystemTime }) {
  const dependencies = {
    config,
    database,
    logger,
    getNow,
    limits: { ...DEFAULT_LIMITS, ...limits },
  };
  const app = express();
  app.set('trust proxy', config.trustProxy ?? false);
  app.set('etag', false);
  app.use(createRequestLogger(logger), helmet(), compression(), forbidCaching);

  app.use(createHealthRouter(dependencies));
  app.use(createAuthRouter(dependencies));

  app.use(createAuthenticator(dependencies));
  app.use(express.json({ limit: dependencies.limits.maxPushBytes }));
  app.use(createAccountRouter(dependencies));

  app.use(requireBusiness);
  app.use(createSyncRouter(dependencies));
  app.use(createUsersRouter(dependencies));
  app.use(createMediaRouter(dependencies));
  app.use(createRecordsRouter(dependencies));
  app.use(createLedgerRouter(dependencies));
  app.use(createOverviewRouter(dependencies));
  app.use(createReportsRouter(dependencies));
  app.use(createImportsRouter(dependencies));
  app.use(createExportsRouter(dependencies));

  app.use(handleUnknownRoute, createErrorHandler(logger));
  return app;
}

// A phone's HTTP cache is not encrypted.
function forbidCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}
