import { reportFatalError } from '../src/commands/reportFatalError.js';
import { runWithContext } from '../src/commands/runWithContext.js';
import type { ServerContext } from '../src/context.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { readCityConfig } from '../src/pack-builder/cityConfig.js';
import { listActivePublisherTokens } from '../src/publisher-tokens/publisherTokens.repository.js';
import { registerPublisherToken } from '../src/publisher-tokens/publisherTokens.service.js';
import { serveUntilSignal } from '../src/serveUntilSignal.js';
import { createDevelopmentApp } from './developmentApp.js';
import { resolveDevelopmentCity, type DevelopmentCity } from './developmentCity.js';
import { ensureDataPack } from './ensureDataPack.js';
import { seedDemoCity } from './seedDemoCity.js';

const PUBLISHER_NAME = 'development';
const PUBLISHER_TOKEN = 'dev-publisher-token';

async function ensurePublisherToken(context: ServerContext): Promise<void> {
  const tokens = await listActivePublisherTokens(context.database);
  if (!tokens.some(({ name }) => name === PUBLISHER_NAME)) {
    await registerPublisherToken(context, PUBLISHER_NAME, PUBLISHER_TOKEN);
  }
}

async function serveCity(context: ServerContext, city: DevelopmentCity): Promise<void> {
  await migrateDatabase(city.config);
  await ensureDataPack(context, city);
  await ensurePublisherToken(context);
  const { name, cityHall } = await readCityConfig(city.cityConfigPath);
  if (city.isDemo) {
    await seedDemoCity(context, cityHall);
  }

  console.log(`City:            ${name.ja} (${name.en})`);
  console.log(`API reference:   http://localhost:${city.config.port}/docs`);
  console.log(`Publisher token: ${PUBLISHER_TOKEN}`);
  console.log(`Database:        ${new URL(city.config.databaseUrl).pathname.slice(1)}`);
  console.log(`Data directory:  ${city.config.dataDirectory}`);
  await serveUntilSignal(context, createDevelopmentApp(context, cityHall));
}

try {
  const city = resolveDevelopmentCity(process.env);
  await runWithContext((context) => serveCity(context, city), city.config);
} catch (error) {
  reportFatalError(error);
}
