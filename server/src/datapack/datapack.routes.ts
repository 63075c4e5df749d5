import { createRoute, z } from '@hono/zod-openapi';

import type { ServerContext } from '../context.js';
import { meshCodeSchema } from '../geo/mesh.js';
import { ApiError, describeErrors, describeJson } from '../http/errors.js';
import { createRouter, type Router } from '../http/router.js';
import { createSerializedJsonResponse } from '../http/serializedJson.js';
import { createMeshArchive } from './baseTiles.js';
import { dataPackVersionSchema, type DataPackVersion } from './datapack.schemas.js';
import { IMMUTABLE_ZIP_HEADERS, sendPack } from './packDownload.js';
import { createCurrentPackReader, readPack, type StoredPack } from './packStore.js';

const TAGS = ['Data pack'];
const ZIP_CONTENT = { 'application/zip': { schema: z.string().openapi({ format: 'binary' }) } };

const versionParametersSchema = z.object({ version: dataPackVersionSchema.shape.version });

const getVersionRoute = createRoute({
  method: 'get',
  path: '/datapack/version',
  tags: TAGS,
  summary: 'Get the version of the data pack in service',
  responses: {
    200: describeJson(dataPackVersionSchema, 'The pack in service.'),
    ...describeErrors(404),
  },
});

const downloadPackRoute = createRoute({
  method: 'get',
  path: '/datapack/{version}',
  tags: TAGS,
  summary: 'Download a data pack',
  description: 'The file never changes. Supports If-None-Match, Range and If-Range.',
  request: { params: versionParametersSchema },
  responses: {
    200: { description: 'The zip.', content: ZIP_CONTENT },
    206: { description: 'The requested range of the zip.', content: ZIP_CONTENT },
    304: { description: 'If-None-Match has the ETag of the zip.' },
    ...describeErrors(404, 416),
  },
});

const downloadTilesRoute = createRoute({
  method: 'get',
  path: '/datapack/{version}/tiles/{meshCode}',
  tags: TAGS,
  summary: 'Download the base-map tiles of a 1 km mesh and its 8 neighbours',
  request: { params: versionParametersSchema.extend({ meshCode: meshCodeSchema }) },
  responses: {
    200: { description: 'A zip with the same entry paths as the pack.', content: ZIP_CONTENT },
    ...describeErrors(400, 404),
  },
});

export function createDataPackRoutes({ config }: ServerContext): Router {
  const router = createRouter();
  const getCurrentPack = createCurrentPackReader(config.dataDirectory);
  let serializedRead: { packRead: Promise<unknown>; json: string } | undefined;

  async function requirePack(version: string): Promise<StoredPack> {
    const pack = await readPack(config.dataDirectory, version);
    if (!pack) throw new ApiError(404, 'pack_not_found', `No data pack has version ${version}`);
    return pack;
  }

  // Every phone polls this route, and a synchronous answer takes the Node adapter's fast path.
  router.openapi(getVersionRoute, () => {
    const packRead = getCurrentPack();
    if (packRead === serializedRead?.packRead) {
      return createSerializedJsonResponse<DataPackVersion>(serializedRead.json);
    }
    return packRead.then((pack) => {
      if (!pack) throw new ApiError(404, 'pack_not_found', 'No data pack has been published');
      serializedRead = { packRead, json: JSON.stringify(dataPackVersionSchema.parse(pack)) };
      return createSerializedJsonResponse<DataPackVersion>(serializedRead.json);
    });
  });

  // An OpenAPI path cannot hold the pattern that keeps /datapack/version from matching here too.
  router.openAPIRegistry.registerPath(downloadPackRoute);
  router.get('/datapack/:version{[0-9][^/]*}', async (c) =>
    sendPack(c, await requirePack(c.req.param('version'))),
  );

  router.openapi(downloadTilesRoute, async (c) => {
    const { version, meshCode } = c.req.valid('param');
    const { directory } = await requirePack(version);
    const archive = await createMeshArchive(directory, meshCode);
    if (!archive) {
      throw new ApiError(404, 'tiles_not_found', `meshCode ${meshCode} is outside the base map`);
    }
    return c.body(archive, 200, IMMUTABLE_ZIP_HEADERS);
  });

  return router;
}
