import { screen } from '@testing-library/react-native';

import { createErrorResponse, createPendingResponse } from '../../../test/backend/responses';
import { createPersonalState } from '../../../test/factories/safety';
import { launchApp, renderApp } from '../../../test/renderApp';
import { completeOnboarding } from '../../../test/support/completeOnboarding';
import { pressButton, pressControl, renderTab } from '../../../test/support/controls';
import { createTestPhone } from '../../../test/support/createTestPhone';
import { confirmDeleteAllData } from '../../../test/support/safetyScreens';

describe('the readiness card', () => {
  it('counts what is left to fix', async () => {
    await renderTab('Settings');

    expect(screen.getByRole('heading', { name: 'One thing to fix' })).toBeOnTheScreen();
  });

  it.each(['Last reached the city at 14:20', /an alert can take 15 minutes or much longer/])(
    'says %s',
    async (text) => {
      await renderTab('Settings');

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it('is ready once background location is allowed', async () => {
    const app = await renderTab('Settings');

    await pressButton(app, 'Background location: Allow');

    expect(screen.getByRole('heading', { name: 'Ready for an emergency' })).toBeOnTheScreen();
  });

  it('downloads missing offline data', async () => {
    const app = await renderTab('Settings', { isPackInstalled: false });

    await pressButton(app, 'Offline data: Get');

    expect(await screen.findByText(/MB · 1 Apr$/, {}, { timeout: 10_000 })).toBeOnTheScreen();
  });

  it('opens system settings for denied notifications', async () => {
    const app = await renderTab('Settings', {
      device: { permissions: { notifications: 'denied' } },
    });

    await pressButton(app, 'Notifications: Turn on');

    expect(app.fakes.permissions.getSettingsOpenCount()).toBe(1);
  });

  it('turns evacuation notifications back on', async () => {
    const app = await renderTab('Settings');
    await pressControl(app, 'switch', /^Evacuation/);

    await pressButton(app, 'Notifications: Turn on');

    expect(screen.getByRole('switch', { name: /^Evacuation/ })).toBeChecked();
  });

  it('reconnects to a push service that has recovered', async () => {
    const phone = await createTestPhone({ usesCityPush: true });
    const restoreRoute = phone.backend.overrideRoute('POST /push/tokens', () =>
      createErrorResponse(503),
    );
    const app = await launchApp(phone);
    await pressControl(app, 'tab', 'Settings');
    restoreRoute();

    await pressButton(app, 'Live alerts: Connect');

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  it('says so when a refresh cannot reach the city', async () => {
    const app = await renderTab('Settings', {
      usesCityPush: true,
      device: { connectionType: 'none' },
    });

    await pressButton(app, 'Latest notices: Refresh');

    expect(screen.getByText('Could not reach the city. Check your connection.')).toBeOnTheScreen();
  });
});

describe('the test notification', () => {
  it('uses the emergency channel and opens no notice', async () => {
    const app = await renderTab('Settings');

    await pressButton(app, 'Send a test notification');

    expect(app.fakes.notifications.shownNotifications).toMatchObject([
      { noticeId: null, title: 'Test notification', level: 'emergency' },
    ]);
  });

  it('explains a denied permission', async () => {
    const app = await renderTab('Settings', {
      device: { permissions: { notifications: 'denied' } },
    });

    await pressButton(app, 'Send a test notification');

    expect(screen.getByText(/^Could not show the notification/)).toBeOnTheScreen();
  });
});

describe('the language', () => {
  it('stays Japanese after a relaunch', async () => {
    const app = await renderTab('Settings');
    await pressControl(app, 'radio', '日本語');

    await app.relaunchApp();

    expect(screen.getByRole('tab', { name: '設定' })).toBeOnTheScreen();
  });
});

describe('About and Privacy', () => {
  it.each([
    ['About', /^Version \d+\.\d+\.\d+$/],
    ['About', '© OpenStreetMap contributors'],
    ['Privacy', /sent only while Route is open/],
    ['Privacy', /Apple Maps \(MapKit\).*Google Maps SDK/],
  ])('%s shows %s', async (name, text) => {
    const app = await renderTab('Settings');

    await pressButton(app, name);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  it('deletes nothing when it is cancelled', async () => {
    const app = await renderTab('Settings', { storedState: createPersonalState() });

    await pressButton(app, 'Delete all data');
    await pressButton(app, 'Cancel');

    expect(app.store.getState().family.contacts).toHaveLength(1);
  });

  it('runs with no screen mounted and the socket closed', async () => {
    const app = await renderApp({ usesCityPush: true });
    app.backend.overrideRoute('DELETE /push/subscriptions', createPendingResponse);

    await confirmDeleteAllData(app);

    expect(screen.queryAllByRole('tab')).toEqual([]);
    expect(app.backend.pushServer.getSockets()).toEqual([]);
  });

  it('asks the user to keep the app open while it runs', async () => {
    const app = await renderApp({ usesCityPush: true });
    app.backend.overrideRoute('DELETE /push/subscriptions', createPendingResponse);

    await confirmDeleteAllData(app);

    expect(screen.getByText(/^Keep the app open/)).toBeOnTheScreen();
  });

  it('reports a failed step over onboarding', async () => {
    const app = await renderApp();
    jest
      .spyOn(app.fakes.notifications, 'dismissAllNotifications')
      .mockRejectedValue(new Error('OS error'));

    await confirmDeleteAllData(app);

    expect(screen.getByText(/^Some data could not be deleted/)).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Step 1 of 4' })).toBeOnTheScreen();
  });

  it('replaces the token once an offline phone is back online and set up', async () => {
    const app = await renderApp({ usesCityPush: true });
    await app.updateDevice({ connectionType: 'none' });
    await confirmDeleteAllData(app);

    await app.updateDevice({ connectionType: 'wifi' });
    await completeOnboarding(app);

    expect([...app.backend.pushServer.topicsByToken.keys()]).toEqual(['push-token-2']);
  });
});
