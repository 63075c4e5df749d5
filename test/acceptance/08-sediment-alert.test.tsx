import { act, screen } from '@testing-library/react-native';

import { createTimestamp } from '../factories';
import { createWatchPlace, NORTH_MESH_CODE } from '../factories/watchArea';
import { renderApp } from '../renderApp';
import { advanceTime } from '../support/advanceTime';
import { openNoticesTab } from '../support/noticeScreens';

const ALERT = {
  id: 'alert-1',
  category: 'sediment_alert',
  level: 'warning',
  title: '土砂災害の危険度が高まっています',
  body: '崖や沢から離れてください。',
  areaName: '山手地区',
  areaGeo: null,
  issuedAt: createTimestamp(),
  expiresAt: null,
};

async function publishAlert(topic) {
  const app = await renderApp({
    storedState: { watchAreas: { places: [createWatchPlace({ label: 'Home' })] } },
  });
  await act(async () => app.pushFake.publish(topic, ALERT));
  await advanceTime();
  return app;
}

describe('acceptance check 8: a sediment alert for the mesh of a watch area', () => {
  it('arrives as a notification', async () => {
    const app = await publishAlert(`mesh_${NORTH_MESH_CODE}`);

    expect(app.fakes.notifications.shownNotifications).toMatchObject([
      { noticeId: 'alert-1', title: 'High landslide risk' },
    ]);
  });

  it('appears unread in Notices', async () => {
    await openNoticesTab(await publishAlert(`mesh_${NORTH_MESH_CODE}`));

    expect(
      screen.getByRole('button', { name: /^Unread, Warning, High landslide risk, Around Home/ }),
    ).toBeOnTheScreen();
  });

  it('does not arrive for another mesh', async () => {
    const app = await publishAlert('mesh_51385099');

    expect(app.fakes.notifications.shownNotifications).toEqual([]);
  });
});
