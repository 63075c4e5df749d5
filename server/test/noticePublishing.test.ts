import { describe, expect, it } from 'vitest';

import { runNoticeTransaction } from '../src/notices/noticeTransaction.js';
import { CLI_PUBLISHER } from '../src/publisher-tokens/publisher.js';
import {
  createMeshCodes,
  createNoticeInput,
  createPolygon,
  EVACUATION_FIELDS,
  getIds,
  MESH_A,
  MESH_B,
  postNotice,
  publishNotices,
} from './support/noticeFactories.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

describe('POST /publisher/notices', () => {
  it('returns 201 with every optional field filled in', async () => {
    server.setNow('2027-07-01T09:00:00Z');

    expect(await postNotice(server)).toEqual({
      status: 201,
      body: {
        ...createNoticeInput(),
        areaGeo: null,
        issuedAt: '2027-07-01T09:00:00.000Z',
        expiresAt: null,
        meshCodes: [],
        alertLevel: null,
        hazardTypes: [],
        supersededNoticeId: null,
        isCancellation: false,
        isDrill: false,
        translations: {},
      },
    });
  });

  it("replaces the publisher's issuedAt with the server's time", async () => {
    server.setNow('2027-07-01T09:00:00Z');

    const { body } = await postNotice(server, { issuedAt: '2020-01-01T00:00:00Z' });

    expect(body.issuedAt).toBe('2027-07-01T09:00:00.000Z');
  });

  it.each([
    [{ meshCodes: null }, { meshCodes: [] }],
    [{ hazardTypes: null }, { hazardTypes: [] }],
    [{ isCancellation: null }, { isCancellation: false }],
    [{ isDrill: null }, { isDrill: false }],
    [{ translations: null }, { translations: {} }],
    [{ translations: { en: null } }, { translations: {} }],
    [{ issuedAt: null }, { issuedAt: expect.any(String) }],
  ])('treats %j as omitted', async (overrides, expectedFields) => {
    const { body } = await postNotice(server, overrides);

    expect(body).toEqual(expect.objectContaining(expectedFields));
  });

  it.each(['_1StGXR8Z5jdHi6BmyT', '-1StGXR8Z5jdHi6BmyT'])('accepts the Nano ID %s', async (id) => {
    expect((await postNotice(server, { id })).status).toBe(201);
  });

  it('converts expiresAt to UTC', async () => {
    const { body } = await postNotice(server, { expiresAt: '2027-07-02T06:00:00+09:00' });

    expect(body.expiresAt).toBe('2027-07-01T21:00:00.000Z');
  });

  it('serves text unchanged', async () => {
    const body = `𠮷田町 🌊 <b>"避難"</b>\n'; DROP TABLE notices; -- \\ ?`;
    await publishNotices(server, { body });

    expect(await server.listNotices()).toMatchObject([{ body }]);
  });
});

describe('a repeated id', () => {
  it('returns 200 with the first notice when the content is the same', async () => {
    const first = await postNotice(server, {
      meshCodes: [MESH_A, MESH_B],
      areaGeo: createPolygon(5),
    });
    server.setNow('2030-01-01T00:00:00Z');

    const second = await postNotice(server, {
      meshCodes: [MESH_B, MESH_A],
      areaGeo: createPolygon(5),
      isDrill: false,
    });

    expect(second).toEqual({ status: 200, body: first.body });
  });

  it('returns 409 when the content differs', async () => {
    await publishNotices(server, {});

    expect(await postNotice(server, { body: '訂正' })).toMatchObject({
      status: 409,
      body: { error: { code: 'notice_id_conflict' } },
    });
  });

  it('creates one notice from concurrent requests', async () => {
    const responses = await Promise.all([1, 2, 3, 4].map(() => postNotice(server)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 201]);
  });

  it.each([
    ['はは', 'パパ'],
    ['a', 'A'],
  ])('does not confuse %s with %s', async (firstId, secondId) => {
    await publishNotices(server, { id: firstId }, { id: secondId });

    expect(getIds(await server.listNotices())).toEqual([firstId, secondId]);
  });
});

describe('levels', () => {
  it.each([
    [1, 'info'],
    [2, 'advisory'],
    [3, 'warning'],
    [4, 'emergency'],
    [5, 'emergency'],
  ])('accepts alertLevel %i with level %s', async (alertLevel, level) => {
    expect((await postNotice(server, { alertLevel, level })).status).toBe(201);
  });

  it('rejects a level that does not match alertLevel', async () => {
    expect(await postNotice(server, { alertLevel: 4, level: 'warning' })).toEqual({
      status: 422,
      body: {
        error: {
          code: 'level_mismatch',
          message: 'alertLevel 4 requires level "emergency", received "warning"',
        },
      },
    });
  });

  it.each([
    { alertLevel: undefined },
    { hazardTypes: [] },
    { level: 'warning', alertLevel: 3, hazardTypes: undefined },
  ])('rejects an evacuation order with %o', async (overrides) => {
    expect(await postNotice(server, { ...EVACUATION_FIELDS, ...overrides })).toMatchObject({
      status: 422,
      body: { error: { code: 'incomplete_evacuation_notice' } },
    });
  });

  it('accepts an evacuation advisory without alertLevel or hazardTypes', async () => {
    expect((await postNotice(server, { category: 'evacuation', level: 'advisory' })).status).toBe(
      201,
    );
  });
});

describe('invalid input', () => {
  const [ring] = createPolygon(6).coordinates;
  const swappedRing = ring.map(([lon, lat]) => [lat, lon]);

  it.each([
    ['Unrecognized key: "meshCode"', { meshCode: MESH_A }],
    ['id: Invalid input: expected string', { id: undefined }],
    ['id: must not be empty or contain whitespace', { id: 'two words' }],
    ['title: must not be blank', { title: '　' }],
    ['title: Too big', { title: 'あ'.repeat(201) }],
    ['body: Too big', { body: 'あ'.repeat(10_001) }],
    ['body: contains U+FFFD', { body: '\uFFFD難' }],
    ['expiresAt: must be an ISO 8601 time with an offset', { expiresAt: '2027-07-01T09:00:00' }],
    ['expiresAt: must be between', { expiresAt: '9999-12-31T23:59:59-09:00' }],
    ['meshCodes[0]: must be the 8-digit code', { meshCodes: ['52389935'] }],
    ['meshCodes: Too big', { meshCodes: createMeshCodes(501) }],
    ['hazardTypes: Too big', { hazardTypes: Array(21).fill('flood') }],
    ['areaGeo: must have at most 10000 vertices', { areaGeo: createPolygon(10_001) }],
    ['areaGeo: each ring must end', { areaGeo: { type: 'Polygon', coordinates: [ring.slice(1)] } }],
    [
      'areaGeo: positions must be [longitude, latitude]',
      { areaGeo: { type: 'Polygon', coordinates: [swappedRing] } },
    ],
  ])('returns 422 with "%s"', async (expectedMessage, overrides) => {
    const { status, body } = await postNotice(server, overrides);

    expect([status, body.error.message]).toEqual([422, expect.stringContaining(expectedMessage)]);
  });

  it('accepts a notice at every limit', async () => {
    const { status } = await postNotice(server, {
      id: 'あ'.repeat(128),
      title: 'あ'.repeat(200),
      body: 'あ'.repeat(10_000),
      meshCodes: createMeshCodes(500),
      areaGeo: createPolygon(10_000),
    });

    expect(status).toBe(201);
  });

  it.each([
    [400, 'malformed_request', '{"id":', 'application/json'],
    [400, 'invalid_content_type', '{}', 'text/plain'],
    [413, 'body_too_large', ' '.repeat(1024 * 1024 + 1), 'application/json'],
  ])('returns %i %s', async (expectedStatus, expectedCode, body, contentType) => {
    const response = await server.requestAsPublisher(
      'POST',
      '/publisher/notices',
      body,
      contentType,
    );

    expect([response.status, (await response.json()).error.code]).toEqual([
      expectedStatus,
      expectedCode,
    ]);
  });
});

describe('runNoticeTransaction', () => {
  it('stores nothing when a later notice of the transaction is refused', async () => {
    const transaction = runNoticeTransaction(
      server.context,
      { publisher: CLI_PUBLISHER },
      async ({ appendNotice, appendNotices }) => {
        await appendNotice(createNoticeInput({ id: 'first' }));
        await appendNotices([
          createNoticeInput({ id: 'second', supersededNoticeId: 'first' }),
          createNoticeInput({ id: 'third', supersededNoticeId: 'first' }),
        ]);
      },
    );

    await expect(transaction).rejects.toThrow('"first" is already superseded');
    expect(await server.listNotices()).toEqual([]);
  });
});
