import { defineBackgroundTasks } from '@/adapters/background.adapter';
import { createNativeServices } from '@/adapters/nativeServices';

import { createEvacuationOrder } from './factories';
import { createTestPhone } from './support/createTestPhone';

jest.mock('@/adapters/background.adapter', () => ({ defineBackgroundTasks: jest.fn() }));
jest.mock('@/adapters/nativeServices', () => ({ createNativeServices: jest.fn() }));
jest.mock('../App', () => ({ App: () => null }));

describe('phone entry', () => {
  it('delivers a notice from the periodic task with no component mounted', async () => {
    const { fakes } = await createTestPhone({ backend: { notices: [createEvacuationOrder()] } });
    jest
      .mocked(createNativeServices)
      .mockReturnValue({ ...fakes, CameraView: () => null, MapView: () => null });
    jest.requireActual('../index');

    await jest.mocked(defineBackgroundTasks).mock.lastCall?.[0].onRefresh();

    expect(fakes.notifications.shownNotifications).toMatchObject([{ noticeId: 'order-1' }]);
  });
});
