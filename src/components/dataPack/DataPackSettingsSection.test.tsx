import { screen } from '@testing-library/react-native';

import { createTestPack } from '../../../test/factories';
import { launchApp, renderApp } from '../../../test/renderApp';
import { createTestPhone, type TestPhoneOptions } from '../../../test/support/createTestPhone';

const newManifest = { version: '20270501', date: '2027-05-01T00:00:00.000Z' };
const newPack = createTestPack({ manifest: newManifest });

async function openSettings(options?: TestPhoneOptions) {
  const app = await renderApp(options);
  await app.openScreen('Tabs', { screen: 'Settings' });
  return app;
}

it.each(['0.0 MB', '1 Apr 2027', 'Up to date'])(
  'describes the installed pack with "%s"',
  async (expectedText) => {
    await openSettings();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('installs a version that was published after launch', async () => {
  const app = await openSettings();
  app.backend.content.pack = newPack;

  await app.user.press(screen.getByRole('button', { name: /^Check for an update/ }));

  expect(await screen.findByText('1 May 2027')).toBeOnTheScreen();
});

describe('while an update waits for Wi-Fi', () => {
  const options = {
    backend: { pack: newPack },
    storedState: { settings: { wifiOnly: true } },
    device: { connectionType: 'cellular' as const },
  };

  it.each([
    ['button', /^Update now/],
    ['switch', /^Update on Wi-Fi only/],
  ])('updates over mobile data after a press on the %s %s', async (role, name) => {
    const app = await openSettings(options);

    await app.user.press(screen.getByRole(role, { name }));

    expect(await screen.findByText('1 May 2027')).toBeOnTheScreen();
  });
});

it('respects Wi-Fi only when the user merely checks for an update', async () => {
  const app = await openSettings({
    storedState: { settings: { wifiOnly: true } },
    device: { connectionType: 'cellular' },
  });
  app.backend.content.pack = newPack;

  await app.user.press(screen.getByRole('button', { name: /^Check for an update/ }));

  expect(await screen.findByText('Waiting for Wi-Fi')).toBeOnTheScreen();
});

it('asks for a newer app when the new pack has an unknown format', async () => {
  await openSettings({
    backend: { pack: createTestPack({ manifest: { ...newManifest, formatVersion: 2 } }) },
  });

  expect(await screen.findByText('Please update this app')).toBeOnTheScreen();
});

it.each([
  ['Map', 'Offline data cannot be read'],
  ['Settings', 'Cannot be read'],
] as const)('shows a damaged pack as such on the %s tab', async (tabName, expectedText) => {
  const phone = await createTestPhone({ device: { connectionType: 'none' } });
  await phone.fakes.files.deletePath('packs/20270401/manifest.json');
  const app = await launchApp(phone);

  await app.openScreen('Tabs', { screen: tabName });

  expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
});
