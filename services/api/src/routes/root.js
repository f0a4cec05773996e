import { Router } from 'express';
import { createHealthController } from '../controllers/health.controller.js';
import { createJoinPageController } from '../controllers/joinPage.controller.js';
import { createErrorHandler } from '../middleware/errorHandler.js';

/** The public routes outside the versioned API. */
export function createRootRouter({ services, rateLimits, logger }) {
  const health = createHealthController(services);
  const joinPage = createJoinPageController(services);
  const handlePageError = createErrorHandler(logger, joinPage.sendErrorPage);

  const router = Router();
  router.get('/health', health.getHealth);
  router.get('/join/:code', rateLimits.invites, joinPage.getJoinPage, handlePageError);
  return router;
}
