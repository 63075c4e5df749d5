import * as fc from 'fast-check';

import type { PublishedNotice } from '@/types/api';

import {
  createEvacuationOrder,
  createNotice,
  createTimestamp,
  TEST_TIME_MS,
} from '../../../test/factories';
import {
  createCancellation,
  createSedimentAlert,
  createSuccessor,
} from '../../../test/factories/noticeChain';
import { planDelivery } from './deliveryPlan';

const order = createEvacuationOrder();
const successor = createSuccessor(order);
const orderLift = createCancellation(order);
const successorLift = createCancellation(successor);
const expiredAlert = createSedimentAlert({ expiresAt: createTimestamp(-1) });

function createPlan(incomingNotices: PublishedNotice[], overrides = {}) {
  return planDelivery({
    incomingNotices,
    storedNotices: [],
    receivedIds: [],
    isFullFetch: false,
    nowMs: TEST_TIME_MS,
    ...overrides,
  });
}

describe('planDelivery for a push or a fetch with a cursor', () => {
  it.each([
    ['a new notice of any level', [], [createNotice()], ['notice-1']],
    ['a notice that is in the batch twice, once', [], [order, order], ['order-1']],
    ['only the last notice of a chain', [], [order, successor], ['successor-1']],
    ['the successor of a stored notice', [order], [successor], ['successor-1']],
    ['the lift of a stored order', [order], [orderLift], ['lift-1']],
    [
      'a lift that arrives with a missed correction',
      [order],
      [successor, successorLift],
      ['lift-1'],
    ],
    [
      'a lift once the correction that it overtook arrives',
      [order, successorLift],
      [successor],
      ['lift-1'],
    ],
    ['the most urgent notice first', [], [createNotice(), order], ['order-1', 'notice-1']],
  ])('notifies for %s', (_description, storedNotices, incomingNotices, expectedIds) => {
    const { noticesToNotify } = createPlan(incomingNotices, { storedNotices });

    expect(noticesToNotify.map(({ id }) => id)).toEqual(expectedIds);
  });

  it.each([
    ['a duplicate', [order], [order]],
    ['a duplicate lift', [order, orderLift], [orderLift]],
    ['an expired notice', [], [expiredAlert]],
    ['a lift whose order was never stored', [], [orderLift]],
    ['an order that arrives with its lift', [], [order, orderLift]],
    ['an order that arrives after its lift', [orderLift], [order]],
  ])('does not notify for %s', (_description, storedNotices, incomingNotices) => {
    expect(createPlan(incomingNotices, { storedNotices }).noticesToNotify).toEqual([]);
  });

  it('ignores other content under a stored id', () => {
    expect(
      createPlan([{ ...order, title: '変更' }], { storedNotices: [order] }).noticesToAdd,
    ).toEqual([]);
  });

  it('adds a notice whose row was lost without notifying again', () => {
    expect(createPlan([order], { receivedIds: ['order-1'] })).toMatchObject({
      noticesToAdd: [order],
      noticesToNotify: [],
    });
  });

  it('dismisses the notification of a superseded notice', () => {
    expect(createPlan([successor], { storedNotices: [order] }).idsToDismiss).toEqual(['order-1']);
  });

  it('leaves a notice that ended while the device was offline unread', () => {
    expect(createPlan([expiredAlert]).idsToMarkRead).toEqual([]);
  });

  it('never notifies twice for a notice, however batches overlap', () => {
    const batch = fc.shuffledSubarray([order, successor, successorLift, createSedimentAlert()]);

    fc.assert(
      fc.property(fc.array(batch), (batches) => {
        const storedNotices: PublishedNotice[] = [];
        const notifiedIds = batches.flatMap((incomingNotices) => {
          const { noticesToAdd, noticesToNotify } = createPlan(incomingNotices, { storedNotices });
          storedNotices.push(...noticesToAdd);
          return noticesToNotify.map(({ id }) => id);
        });

        expect(notifiedIds).toEqual([...new Set(notifiedIds)]);
      }),
      { seed: 1 },
    );
  });
});

describe('planDelivery for a fetch without a cursor', () => {
  it.each([
    ['info', 0],
    ['advisory', 0],
    ['warning', 1],
    ['emergency', 1],
  ] as const)('gives an active notice at level %s %i notifications', (level, expectedCount) => {
    const { noticesToNotify } = createPlan([createNotice({ level })], { isFullFetch: true });

    expect(noticesToNotify).toHaveLength(expectedCount);
  });

  it('does not notify for a lift', () => {
    expect(
      createPlan([orderLift], { storedNotices: [order], isFullFetch: true }).noticesToNotify,
    ).toEqual([]);
  });

  it('marks only the ended notices as read', () => {
    const { idsToMarkRead } = createPlan([order, orderLift, expiredAlert, createNotice()], {
      isFullFetch: true,
    });

    expect(idsToMarkRead).toEqual(['order-1', 'lift-1', 'alert-1']);
  });
});
