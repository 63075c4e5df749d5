import { createTimestamp } from '../../../test/factories';
import { createSafetyStatus } from '../../../test/factories/safety';
import { deduplicateStatus } from './statusRules';

const LATEST_RECORD = createSafetyStatus({ id: 'latest', createdAt: createTimestamp() });

describe('deduplicateStatus', () => {
  it('reuses a record that is repeated after 9 minutes', () => {
    const record = createSafetyStatus({ id: 'new', createdAt: createTimestamp(9) });

    expect(deduplicateStatus(record, LATEST_RECORD).id).toBe('latest');
  });

  it.each([
    { createdAt: createTimestamp(10) },
    { status: 'injured' },
    { facilityId: 'shelter-1' },
    { message: '移動します。' },
  ])('keeps a new record with %j', (overrides) => {
    const record = { ...LATEST_RECORD, id: 'new', ...overrides };

    expect(deduplicateStatus(record, LATEST_RECORD).id).toBe('new');
  });
});
