import { describe, expect, it } from 'vitest';

import { MESH_A, MESH_B, MESH_C, postNotice, publishNotices } from './support/noticeFactories.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();
const SUCCESSOR = { id: 'second', supersededNoticeId: 'first' };

function createRejection(message: string) {
  return {
    status: 422,
    body: { error: { code: 'invalid_supersession', message: expect.stringContaining(message) } },
  };
}

describe('supersededNoticeId', () => {
  it('leaves the superseded notice unchanged', async () => {
    const first = await postNotice(server, { id: 'first' });
    await publishNotices(server, SUCCESSOR);

    expect((await server.listNotices())[0]).toEqual(first.body);
  });

  it('must name an existing notice', async () => {
    expect(await postNotice(server, SUCCESSOR)).toEqual(createRejection('"first" does not exist'));
  });

  it('must not name a superseded notice', async () => {
    await publishNotices(server, { id: 'first' }, SUCCESSOR);

    expect(await postNotice(server, { ...SUCCESSOR, id: 'third' })).toEqual(
      createRejection('"first" is already superseded'),
    );
  });

  it.each([true, false])('must keep isDrill %s', async (isDrill) => {
    await publishNotices(server, { id: 'first', isDrill });

    expect(await postNotice(server, { ...SUCCESSOR, isDrill: !isDrill })).toEqual(
      createRejection(`isDrill must be ${isDrill}`),
    );
  });

  it('is required for a cancellation', async () => {
    expect(await postNotice(server, { isCancellation: true })).toEqual(
      createRejection('isCancellation requires supersededNoticeId'),
    );
  });

  it('is checked after the id, so that a retry returns 200', async () => {
    await publishNotices(server, { id: 'first', meshCodes: [MESH_A] }, SUCCESSOR);

    expect((await postNotice(server, SUCCESSOR)).status).toBe(200);
  });

  it('is checked after the id, so that a conflict returns 409', async () => {
    await publishNotices(server, { id: 'second' });

    expect((await postNotice(server, SUCCESSOR)).status).toBe(409);
  });

  it('admits one of several concurrent successors', async () => {
    await publishNotices(server, { id: 'first' });

    const responses = await Promise.all(
      ['a', 'b', 'c'].map((id) => postNotice(server, { ...SUCCESSOR, id })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 422, 422]);
  });
});

describe("a successor's meshCodes", () => {
  it.each([
    ['are inherited when omitted', undefined, [MESH_A, MESH_B]],
    ['are inherited when null', null, [MESH_A, MESH_B]],
    ['can add a mesh', [MESH_A, MESH_B, MESH_C], [MESH_A, MESH_B, MESH_C]],
    ['can widen to city-wide', [], []],
  ])('%s', async (_, meshCodes, expectedMeshCodes) => {
    await publishNotices(server, { id: 'first', meshCodes: [MESH_A, MESH_B] });

    const { body } = await postNotice(server, { ...SUCCESSOR, meshCodes });

    expect(body.meshCodes).toEqual(expectedMeshCodes);
  });

  it('cannot drop a mesh', async () => {
    await publishNotices(server, { id: 'first', meshCodes: [MESH_A, MESH_B] });

    expect(await postNotice(server, { ...SUCCESSOR, meshCodes: [MESH_A, MESH_C] })).toEqual(
      createRejection('meshCodes omits 52382236'),
    );
  });

  it('cannot narrow a city-wide notice', async () => {
    await publishNotices(server, { id: 'first' });

    expect(await postNotice(server, { ...SUCCESSOR, meshCodes: [MESH_A] })).toEqual(
      createRejection('"first" is city-wide'),
    );
  });
});
