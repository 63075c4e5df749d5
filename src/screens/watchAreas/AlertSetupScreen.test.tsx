import { screen } from '@testing-library/react-native';

import type { FakeDeviceChanges } from '../../../dev/fakes/fakeDevice';
import { renderApp } from '../../../test/renderApp';

function renderAlertSetup(device: FakeDeviceChanges = {}) {
  return renderApp({ device, storedState: { settings: { hasSeenAlertSetup: false } } });
}

describe('Alert Setup', () => {
  it('says that alerts can be late and that emergency alerts should stay on', async () => {
    await renderAlertSetup();

    expect(screen.getByText(/15 minutes or much longer.*緊急速報メール/)).toBeOnTheScreen();
  });

  it('is not offered again at the next launch', async () => {
    const app = await (await renderAlertSetup()).relaunchApp();

    expect(app.getCurrentRoute()?.name).toBe('Map');
  });

  it('leads to the map', async () => {
    const app = await renderAlertSetup();

    await app.user.press(screen.getByRole('button', { name: 'Done' }));

    expect(app.getCurrentRoute()?.name).toBe('Map');
  });
});

describe('background tasks', () => {
  it('are only the periodic refresh without background location', async () => {
    const { background } = (await renderAlertSetup()).fakes;

    expect([background.isPeriodicRefreshRunning(), background.areLocationUpdatesRunning()]).toEqual(
      [true, false],
    );
  });

  it('include location updates once background location is allowed', async () => {
    const { user, fakes } = await renderAlertSetup();

    await user.press(screen.getByRole('button', { name: 'Allow background location' }));

    expect(fakes.background.areLocationUpdatesRunning()).toBe(true);
  });

  it('need system settings after background location was denied', async () => {
    const { user, fakes } = await renderAlertSetup({
      permissions: { backgroundLocation: 'denied' },
    });

    await user.press(screen.getByRole('button', { name: 'Allow background location' }));

    expect(fakes.permissions.getSettingsOpenCount()).toBe(1);
  });

  it('stop using location when "Where I am" is switched off', async () => {
    const { user, fakes } = await renderAlertSetup({
      permissions: { backgroundLocation: 'granted' },
    });

    await user.press(screen.getByRole('switch', { name: 'Where I am' }));

    expect(fakes.background.areLocationUpdatesRunning()).toBe(false);
  });
});

describe('the current position', () => {
  it('is unsubscribed when it is switched off', async () => {
    const { user, pushFake } = await renderAlertSetup();

    await user.press(screen.getByRole('switch', { name: 'Where I am', checked: true }));

    expect(pushFake.getTopics()).toEqual([]);
  });

  it.each([
    [/No area is being watched/, { permissions: { location: 'denied' as const } }],
    [/Waiting for your position/, { position: null }],
    [/Turn on your phone’s location services/, { isPositioningEnabled: false }],
    [/Not available outside Japan/, { position: { lat: 51.5, lon: -0.12 } }],
  ])('shows %s when it cannot be watched', async (expectedText, device) => {
    await renderAlertSetup(device);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
