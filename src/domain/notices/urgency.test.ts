import { createEvacuationOrder, createNotice } from '../../../test/factories';
import { createSedimentAlert } from '../../../test/factories/noticeChain';
import { compareMostUrgentFirst } from './urgency';

describe('compareMostUrgentFirst', () => {
  it.each([
    ['level 5 before level 4', createEvacuationOrder({ alertLevel: 5 }), createEvacuationOrder()],
    ['a warning before information', createSedimentAlert(), createNotice()],
    [
      'an order before an alert of its level',
      createEvacuationOrder(),
      createSedimentAlert({ level: 'emergency', alertLevel: 4 }),
    ],
    [
      'a real alert before a drill of a higher level',
      createSedimentAlert(),
      createEvacuationOrder({ isDrill: true }),
    ],
  ])('sorts %s', (_description, first, second) => {
    expect([second, first].sort(compareMostUrgentFirst)).toEqual([first, second]);
  });
});
