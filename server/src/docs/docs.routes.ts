import { createRequire } from 'node:module';

import { serveStatic } from '@hono/node-server/serve-static';
import { swaggerUI } from '@hono/swagger-ui';

import { createRouter, type Router } from '../http/router.js';
import { createSerializedJsonResponse } from '../http/serializedJson.js';
import { OPENAPI_METADATA, registerSharedComponents } from './openApiDocument.js';

const ASSET_PATHS = ['swagger-ui-dist/swagger-ui.css', 'swagger-ui-dist/swagger-ui-bundle.js'];

const require = createRequire(import.meta.url);

/** Serves the OpenAPI document of `app`, and Swagger UI from the installed package. */
export function createDocsRoutes(app: Router): Router {
  const router = createRouter();
  registerSharedComponents(router);

  let documentJson: string | undefined;
  router.get('/openapi.json', () => {
    documentJson ??= JSON.stringify(app.getOpenAPI31Document(OPENAPI_METADATA));
    return createSerializedJsonResponse(documentJson);
  });

  router.get(
    '/docs',
    swaggerUI({
      url: '/openapi.json',
      title: OPENAPI_METADATA.info.title,
      baseUrl: '/docs',
      validatorUrl: 'none',
    }),
  );
  for (const assetPath of ASSET_PATHS) {
    router.get(`/docs/${assetPath}`, serveStatic({ path: require.resolve(assetPath) }));
  }

  return router;
}
