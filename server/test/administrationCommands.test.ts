import { createConnection } from 'mysql2/promise';
import { describe, expect, it, onTestFinished } from 'vitest';

import { publisherTokensTable } from '../src/publisher-tokens/publisherTokens.table.js';
import { TEST_PUBLISHER_TOKEN } from './support/apiClient.js';
import { createNoticeInput, postNotice } from './support/noticeFactories.js';
import { runCli } from './support/processes.js';
import { dropTestDatabase, generateTestDatabaseUrl } from './support/testDatabase.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

describe('db migrate', () => {
  it('creates a utf8mb4 database with no publisher token', async () => {
    const databaseUrl = generateTestDatabaseUrl();
    onTestFinished(() => dropTestDatabase(databaseUrl));

    await runCli(['db', 'migrate'], { DATABASE_URL: databaseUrl });

    const connection = await createConnection(databaseUrl);
    const [rows] = await connection.query(
      'SELECT @@character_set_database AS charset, COUNT(*) AS tokenCount FROM publisher_tokens',
    );
    await connection.end();
    expect(rows).toEqual([{ charset: 'utf8mb4', tokenCount: 0 }]);
  });

  it('keeps the notice log when it runs again', async () => {
    await postNotice(server);

    expect((await server.runCli(['db', 'migrate'])).exitCode).toBe(0);
    expect(await server.listNotices()).toHaveLength(1);
  });

  it('names DATABASE_URL, but not its password, when the login is refused', async () => {
    const url = new URL(server.context.config.databaseUrl);
    url.username = 'shirube_test_unknown';
    url.password = 'secret-value';

    const { exitCode, stderr } = await runCli(['db', 'migrate'], { DATABASE_URL: url.href });

    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/^error: Cannot use the database at DATABASE_URL .*\n$/);
    expect(stderr).not.toContain('secret-value');
  });

  it('is suggested when another command finds no database', async () => {
    const { stderr } = await runCli(['notices', 'list'], {
      DATABASE_URL: generateTestDatabaseUrl(),
    });

    expect(stderr).toContain('ER_BAD_DB_ERROR. Run "npm run cli -- db migrate" first.');
  });
});

describe('publisher tokens', () => {
  it('token create prints only a token that can publish', async () => {
    const { stdout } = await server.runCli(['token', 'create', '防災課']);

    const response = await server.request('/publisher/notices', {
      method: 'POST',
      headers: { Authorization: `Bearer ${stdout.trim()}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(createNoticeInput()),
    });
    expect(stdout).toMatch(/^[0-9a-f]{64}\n$/);
    expect(response.status).toBe(201);
  });

  it('are not stored in plain text', async () => {
    const rows = await server.context.database.select().from(publisherTokensTable);

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(TEST_PUBLISHER_TOKEN);
  });

  it('token revoke takes effect on a running server', async () => {
    await postNotice(server);

    await server.runCli(['token', 'revoke', 'test-publisher']);

    expect((await postNotice(server)).status).toBe(401);
  });

  it("token create can reuse a revoked token's name", async () => {
    await server.runCli(['token', 'revoke', 'test-publisher']);

    await server.runCli(['token', 'create', 'test-publisher']);

    expect((await server.runCli(['token', 'list'])).stdout).toMatch(/^test-publisher\t\S+\n$/);
  });

  it.each([
    ['create', 'test-publisher', 'An active publisher token named "test-publisher" exists'],
    ['revoke', 'unknown', 'No active publisher token is named "unknown"'],
  ])('token %s %s fails', async (subcommand, name, expectedMessage) => {
    expect(await server.runCli(['token', subcommand, name])).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringContaining(expectedMessage),
    });
  });
});
