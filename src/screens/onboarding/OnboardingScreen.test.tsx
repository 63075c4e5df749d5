import { act, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../test/backend/responses';
import { createTestPack } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/support/controls';
import type { TestPhoneOptions } from '../../../test/support/createTestPhone';
import { holdDownloads } from '../../../test/support/holdDownloads';

async function openStep(stepIndex: number, options: TestPhoneOptions = {}) {
  // Otherwise Alert Setup would cover the Map after onboarding.
  const storedState = { settings: { language: 'en', hasSeenAlertSetup: true } };
  const app = await renderApp({ isFreshInstall: true, storedState, ...options });
  for (let index = 0; index < stepIndex; index += 1) await pressButton(app, 'Skip');
  return app;
}

const openDownloadStep = (options?: TestPhoneOptions) => openStep(3, options);
const findReadyHeading = () => screen.findByRole('heading', { name: 'You are ready' });

describe('permissions', () => {
  it.each([
    ['location', 0],
    ['camera', 1],
    ['notifications', 2],
  ])('requests only %s at step index %i', async (kind, stepIndex) => {
    const app = await openStep(stepIndex);

    await pressButton(app, `Allow ${kind}`);

    const decided = Object.entries(app.device.getState().permissions).filter(
      ([, status]) => status !== 'undetermined',
    );
    expect(decided).toEqual([[kind, 'granted']]);
  });

  it('goes on when the user denies a permission', async () => {
    const app = await openStep(0, { device: { promptResult: 'denied' } });

    await pressButton(app, 'Allow location');

    expect(screen.getByRole('progressbar', { name: 'Step 2 of 4' })).toBeOnTheScreen();
  });

  it('says that alerts can be late', async () => {
    await openStep(2);

    expect(screen.getByText(/alerts can be 15 minutes late or more/)).toBeOnTheScreen();
  });
});

it('switches the language', async () => {
  const app = await openStep(0);

  await pressButton(app, '日本語');

  expect(screen.getByRole('button', { name: '位置情報を許可する' })).toBeOnTheScreen();
});

describe('download', () => {
  const pack = createTestPack();
  const largePack = { ...pack, versionInfo: { ...pack.versionInfo, sizeBytes: 22_000_000 } };
  const onCellular = { device: { connectionType: 'cellular' as const } };

  it('shows the size before it starts', async () => {
    await openDownloadStep({ backend: { pack: largePack } });

    expect(screen.getByText('Download size: 22 MB')).toBeOnTheScreen();
  });

  it('shows its progress', async () => {
    const app = await openDownloadStep({ backend: { pack: largePack } });
    const { requests } = holdDownloads(app.fakes.files);
    await pressButton(app, 'Download');

    act(() => requests[0].onProgress(11_000_000));

    expect(screen.getByRole('progressbar', { name: 'Downloading…' })).toHaveAccessibilityValue({
      now: 50,
    });
  });

  it('says that the user can continue during the download', async () => {
    const app = await openDownloadStep(onCellular);
    holdDownloads(app.fakes.files);

    await pressButton(app, 'Download');

    expect(screen.getByText('You can continue while it downloads.')).toBeOnTheScreen();
  });

  it('leads to the Map, which later launches open directly', async () => {
    const app = await openDownloadStep(onCellular);
    await pressButton(app, 'Download');
    await pressButton(app, 'Open the map');

    const relaunchedApp = await app.relaunchApp();

    expect(relaunchedApp.store.getState().settings).toMatchObject({
      hasCompletedOnboarding: true,
      dataPackVersion: '20270401',
    });
  });

  it('starts by itself when the awaited Wi-Fi appears', async () => {
    const app = await openDownloadStep(onCellular);
    await pressButton(app, 'Wait for Wi-Fi');

    await app.updateDevice({ connectionType: 'wifi' });

    expect(await findReadyHeading()).toBeOnTheScreen();
  });

  it('can use mobile data after all while waiting for Wi-Fi', async () => {
    const app = await openDownloadStep(onCellular);
    await pressButton(app, 'Wait for Wi-Fi');

    await pressButton(app, 'Use mobile data');

    expect(await findReadyHeading()).toBeOnTheScreen();
  });

  it('starts by itself when it was requested offline', async () => {
    const app = await openDownloadStep({ device: { connectionType: 'none' } });
    await pressButton(app, 'Download when online');

    await app.updateDevice({ connectionType: 'cellular' });

    expect(await findReadyHeading()).toBeOnTheScreen();
  });

  it('names a lack of free space as the cause of a failure', async () => {
    const app = await openDownloadStep({ device: { freeBytes: 0 } });

    await pressButton(app, 'Download');

    expect(screen.getByText('Not enough free space')).toBeOnTheScreen();
  });

  it('succeeds on a retry', async () => {
    const app = await openDownloadStep();
    const restoreRoute = app.backend.overrideRoute('GET /datapack/{version}', () =>
      createErrorResponse(503),
    );
    await pressButton(app, 'Download');
    restoreRoute();

    await pressButton(app, 'Try again');

    expect(await findReadyHeading()).toBeOnTheScreen();
  });

  it('can be left for later, and the Map then offers it', async () => {
    const app = await openDownloadStep();

    await pressButton(app, 'Later');

    expect(screen.getByRole('heading', { name: 'Offline data is needed' })).toBeOnTheScreen();
  });

  it('still waits for Wi-Fi after a relaunch', async () => {
    const app = await openDownloadStep(onCellular);
    await pressButton(app, 'Wait for Wi-Fi');
    await pressButton(app, 'Continue');

    await app.relaunchApp();

    expect(screen.getByText('Waiting for Wi-Fi')).toBeOnTheScreen();
  });
});
