import * as fc from 'fast-check';

import { createEvacuationOrder, createTimestamp, TEST_TIME_MS } from '../../../test/factories';
import {
  createCancellation,
  createSedimentAlert,
  createSuccessor,
} from '../../../test/factories/noticeChain';
import { createSuccessorIndex, findActiveNotices, getNoticeState } from './noticeState';

const order = createEvacuationOrder();

describe('getNoticeState', () => {
  it.each([
    ['active', 'without an expiry', order, []],
    ['active', 'before its expiry', { ...order, expiresAt: createTimestamp(1) }, []],
    ['expired', 'at its expiry', { ...order, expiresAt: createTimestamp(0) }, []],
    ['superseded', 'with a successor', order, [createSuccessor(order)]],
    [
      'superseded',
      'with an expired successor',
      order,
      [createSuccessor(order, { expiresAt: createTimestamp(-1) })],
    ],
    ['lifted', 'with a cancellation', order, [createCancellation(order)]],
    ['cancellation', 'that lifts another', createCancellation(order), []],
  ])('returns %s for a notice %s', (expectedState, _description, notice, otherNotices) => {
    const successors = createSuccessorIndex([notice, ...otherNotices]);

    expect(getNoticeState(notice, successors, TEST_TIME_MS)).toBe(expectedState);
  });
});

describe('findActiveNotices', () => {
  it('finds only the end of each unlifted chain, in any arrival order', () => {
    const raisedOrder = createSuccessor(order);
    const alert = createSedimentAlert();
    const raisedAlert = createSuccessor(alert, { id: 'alert-2' });
    const notices = [order, raisedOrder, createCancellation(raisedOrder), alert, raisedAlert];

    fc.assert(
      fc.property(fc.shuffledSubarray(notices, { minLength: notices.length }), (permutation) => {
        expect(findActiveNotices(permutation, TEST_TIME_MS)).toEqual([raisedAlert]);
      }),
      { seed: 1 },
    );
  });
});
