import { writeFile } from 'node:fs/promises';

import { createApp } from '../src/app.js';
import { loadConfig } from '../src/config.js';
import { closeContext, createContext } from '../src/context.js';
import { OPENAPI_METADATA } from '../src/docs/openApiDocument.js';

const OUTPUT_URL = new URL('../openapi.json', import.meta.url);

// No query runs, so no database is needed.
const context = createContext(loadConfig({ NODE_ENV: 'development' }));
const document = createApp(context).getOpenAPI31Document(OPENAPI_METADATA);
await writeFile(OUTPUT_URL, `${JSON.stringify(document, null, 2)}\n`);
await closeContext(context);
