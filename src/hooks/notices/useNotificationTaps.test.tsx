import { act, screen } from '@testing-library/react-native';

import { createEvacuationOrder } from '../../../test/factories';
import { launchApp, renderApp } from '../../../test/renderApp';
import { createTestPhone } from '../../../test/support/createTestPhone';

const ORDER_ROUTE = { name: 'NoticeDetail', params: { noticeId: 'order-1' } };

async function launchFromNotification() {
  const phone = await createTestPhone({
    storedNotices: [createEvacuationOrder()],
    device: { connectionType: 'none' },
  });
  phone.fakes.notifications.tapNotification('order-1');
  return launchApp(phone);
}

describe('a tap on a notification', () => {
  it('opens its notice', async () => {
    const app = await renderApp({ backend: { notices: [createEvacuationOrder()] } });

    await act(async () => app.fakes.notifications.tapNotification('order-1'));

    expect(app.getCurrentRoute()).toMatchObject(ORDER_ROUTE);
  });

  it('opens its notice from a cold start, offline', async () => {
    const app = await launchFromNotification();

    expect(app.getCurrentRoute()).toMatchObject(ORDER_ROUTE);
  });

  it('opens its notice once, so that Back returns to the map', async () => {
    const app = await launchFromNotification();

    await app.user.press(screen.getByRole('button', { name: 'Back' }));

    expect(app.getCurrentRoute()?.name).toBe('Map');
  });
});
