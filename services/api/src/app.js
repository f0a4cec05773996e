import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import {
  createErrorHandler,
  rejectUnknownRoute,
  sendJsonError,
} from './middleware/errorHandler.js';
import { createRateLimits } from './middleware/rateLimits.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { createRootRouter } from './routes/root.js';
import { createV1Router } from './routes/v1.js';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

function forbidCaching(request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

/** @returns {import('express').Express} */
export function createApp({ config, logger, services }) {
  const rateLimits = createRateLimits(config.rateLimitMultiplier);
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.set('etag', false);
  // The request validator skips paths that do not start with exactly "/v1".
  app.set('case sensitive routing', true);

  app.use(createRequestLogger(logger), helmet(), forbidCaching);
  if (config.corsOrigins.length > 0) {
    app.use(cors({ origin: config.corsOrigins, maxAge: PREFLIGHT_MAX_AGE_SECONDS }));
  }
  app.use('/v1', createV1Router({ services, rateLimits, publicUrl: config.publicUrl }));
  app.use(createRootRouter({ services, rateLimits, logger }));
  app.use(rejectUnknownRoute, createErrorHandler(logger, sendJsonError));
  return app;
}
