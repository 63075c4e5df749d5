import type { ServerContext } from './context.js';
import { createDataPackRoutes } from './datapack/datapack.routes.js';
import { createDocsRoutes } from './docs/docs.routes.js';
import { createFacilityStatusRoutes } from './facility-status/facilityStatus.routes.js';
import { createHealthRoutes } from './health/health.routes.js';
import { createRouter, type Router } from './http/router.js';
import { createJmaRoutes } from './jma/jma.routes.js';
import { limitBodySize } from './middleware/bodyLimit.js';
import { createErrorHandler, handleNotFound } from './middleware/errorHandler.js';
import { authenticatePublisher } from './middleware/publisherAuth.js';
import { limitRequestRate } from './middleware/rateLimit.js';
import { createNoticeRoutes } from './notices/notices.routes.js';
import { createPushRoutes } from './push/push.routes.js';
import { createRoutingRoutes } from './routing/routing.routes.js';
import { createSedimentRiskRoutes } from './sediment-risk/sedimentRisk.routes.js';
import { createWeatherRoutes } from './weather/weather.routes.js';

const MAX_PUBLISHER_BODY_BYTES = 8 * 1024 * 1024;

export function createApp(context: ServerContext): Router {
  const app = createRouter();
  app.onError(createErrorHandler(context.logger));
  app.notFound(handleNotFound);

  // No middleware is global: the endpoints that every phone polls run only their handler.
  app.use('/publisher/*', authenticatePublisher(context), limitBodySize(MAX_PUBLISHER_BODY_BYTES));
  app.use('/push/tokens', limitRequestRate(context.config, 'pushTokens'));
  app.use('/route', limitRequestRate(context.config, 'routes'));

  app.route('/', createHealthRoutes(context));
  app.route('/', createNoticeRoutes(context));
  app.route('/', createPushRoutes(context));
  app.route('/', createDataPackRoutes(context));
  app.route('/', createFacilityStatusRoutes(context));
  app.route('/', createRoutingRoutes(context));
  app.route('/', createWeatherRoutes(context));
  app.route('/', createSedimentRiskRoutes(context));
  app.route('/', createJmaRoutes(context));
  app.route('/', createDocsRoutes(app));

  return app;
}
