import { faultSchema, manifestSchema } from '../datapack/manifest.schemas.js';
import { facilitySchema } from '../facilities/facilities.schemas.js';
import type { Router } from '../http/router.js';
import { pushStreamMessageSchema } from '../push/push.schemas.js';

export const OPENAPI_METADATA = {
  openapi: '3.1.0',
  info: {
    title: 'Shirube API',
    version: '1.0.0',
    description: "A city's data pack, notices, facility status, walking routes and weather.",
  },
};

/** Adds what no route's schema refers to: pack files, stream messages and security schemes. */
export function registerSharedComponents({ openAPIRegistry: registry }: Router): void {
  registry.register('DataPackManifest', manifestSchema);
  registry.register('Facility', facilitySchema);
  registry.register('Fault', faultSchema);
  registry.register('PushStreamMessage', pushStreamMessageSchema);
  registry.registerComponent('securitySchemes', 'publisherToken', {
    type: 'http',
    scheme: 'bearer',
    description: 'From `npm run cli -- token create <name>`.',
  });
  registry.registerComponent('securitySchemes', 'pushToken', {
    type: 'http',
    scheme: 'bearer',
    description: 'From `POST /push/tokens`.',
  });
}
