import * as fc from 'fast-check';

import {
  createEvacuationOrder,
  createNotice,
  createTimestamp,
  TEST_TIME_MS,
} from '../../../test/factories';
import { createCancellation, createSuccessor } from '../../../test/factories/noticeChain';
import { findActiveNotices } from './noticeState';
import { findPrunableIds } from './retention';

function createPastTimestamp(ageDays: number) {
  return createTimestamp(-ageDays * 24 * 60);
}

describe('findPrunableIds', () => {
  const oldOrder = createEvacuationOrder({ issuedAt: createPastTimestamp(200) });

  it.each([
    ['keeps a notice for 90 days', [createNotice({ issuedAt: createPastTimestamp(90) })], []],
    [
      'prunes a notice after 90 days',
      [createNotice({ issuedAt: createPastTimestamp(91) })],
      ['notice-1'],
    ],
    ['keeps an old order that is still active', [oldOrder], []],
    [
      'prunes an old order that has expired',
      [{ ...oldOrder, expiresAt: createPastTimestamp(1) }],
      ['order-1'],
    ],
    [
      'prunes an old order once it is lifted',
      [oldOrder, createCancellation(oldOrder)],
      ['order-1'],
    ],
    [
      'prunes an old lift together with its order',
      [oldOrder, createCancellation(oldOrder, { issuedAt: createPastTimestamp(91) })],
      ['order-1', 'lift-1'],
    ],
  ])('%s', (_description, notices, expectedIds) => {
    expect(findPrunableIds(notices, TEST_TIME_MS)).toEqual(expectedIds);
  });

  it('never reactivates a lifted order, whatever the issue times in its chain', () => {
    const issuedAt = fc.integer({ min: 85, max: 95 }).map(createPastTimestamp);

    fc.assert(
      fc.property(issuedAt, issuedAt, issuedAt, (orderTime, successorTime, liftTime) => {
        const order = createEvacuationOrder({ issuedAt: orderTime });
        const successor = createSuccessor(order, { issuedAt: successorTime });
        const chain = [order, successor, createCancellation(successor, { issuedAt: liftTime })];

        const prunedIds = findPrunableIds(chain, TEST_TIME_MS);

        const remainingNotices = chain.filter(({ id }) => !prunedIds.includes(id));
        expect(findActiveNotices(remainingNotices, TEST_TIME_MS)).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});
