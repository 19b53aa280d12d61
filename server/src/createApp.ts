import express, { type Express } from 'express';
import helmet from 'helmet';
import { createAccountRoutes } from './account/accountRoutes';
import { createAnalysisRoutes } from './analysis/analysisRoutes';
import { createChallengeRoutes } from './challenges/challengeRoutes';
import { createCoachRoutes } from './coach/coachRoutes';
import type { AppDependencies } from './dependencies';
import { createErrorHandler } from './http/errorHandler';
import { HttpError } from './http/httpError';
import { createRequestLogger } from './http/logging';
import { createMotivationRoutes } from './motivation/motivationRoutes';
import { createAssociationRoutes } from './pages/associationRoutes';
import { createPageRoutes } from './pages/pageRoutes';
import { createRateLimiter } from './rateLimits/rateLimiter';
import { createSupportRoutes } from './support/supportRoutes';

export function createApp(dependencies: AppDependencies): Express {
  const { pool, logger, config } = dependencies;
  const context = { ...dependencies, rateLimiter: createRateLimiter(pool, config) };

  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);
  app.use(helmet(), createRequestLogger(logger), (_request, response, next) => {
    // A phone's HTTP cache would otherwise keep responses after "Delete all data".
    response.setHeader('Cache-Control', 'no-store');
    next();
  });

  app.use('/v1', [
    createChallengeRoutes(context),
    createAccountRoutes(context),
    createAnalysisRoutes(context),
    createCoachRoutes(context),
    createMotivationRoutes(context),
    createSupportRoutes(context),
  ]);
  app.use(createPageRoutes(context), createAssociationRoutes(config));

  app.get('/health', async (_request, response) => {
    await pool.query('SELECT 1').catch(cause => {
      throw new HttpError('service_unavailable', 'The database is unreachable', { cause });
    });
    response.json({ status: 'ok' });
  });

  app.use(request => {
    throw new HttpError('route_not_found', `No route for ${request.method} ${request.path}`);
  });
  app.use(
    createErrorHandler(logger, (response, { code, message }) => {
      response.json({ error: { code, message } });
    }),
  );
  return app;
}
