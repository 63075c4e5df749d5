import { waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../../test/backend/responses';
import { createTestPack } from '../../../test/factories';
import { launchApp, renderApp, type RenderedApp } from '../../../test/renderApp';
import { advanceTime } from '../../../test/support/advanceTime';
import { createTestPhone } from '../../../test/support/createTestPhone';
import { holdDownloads } from '../../../test/support/holdDownloads';

const NEW_VERSION = '20270501';
const backend = { pack: createTestPack({ manifest: { version: NEW_VERSION } }) };
const wifiOnly = { settings: { wifiOnly: true } };

const getVersion = (app: RenderedApp) => app.store.getState().settings.dataPackVersion;

it.each(['wifi', 'cellular'] as const)(
  'installs a new version at launch on %s',
  async (connectionType) => {
    const app = await renderApp({ backend, device: { connectionType } });

    await waitFor(() => expect(getVersion(app)).toBe(NEW_VERSION));
  },
);

it('checks the version when the connection returns after an offline launch', async () => {
  const app = await renderApp({ backend, device: { connectionType: 'none' } });

  await app.updateDevice({ connectionType: 'cellular' });

  await waitFor(() => expect(getVersion(app)).toBe(NEW_VERSION));
});

it('checks the version again after six hours', async () => {
  const app = await renderApp();
  await app.updateDevice({ isForeground: false });
  app.backend.content.pack = backend.pack;
  jest.setSystemTime(Date.now() + 6 * 60 * 60_000);

  await app.updateDevice({ isForeground: true });

  await waitFor(() => expect(getVersion(app)).toBe(NEW_VERSION));
});

it('does not download the first pack until the user asks', async () => {
  const app = await renderApp({ isPackInstalled: false });

  expect(app.backend.getRequests('GET /datapack/{version}')).toEqual([]);
});

it('downloads a damaged pack again by itself', async () => {
  const phone = await createTestPhone();
  await phone.fakes.files.deletePath('packs/20270401/facilities.json');

  const app = await launchApp(phone);

  await waitFor(() => expect(app.store.getState().dataPack.status).toBe('ready'));
});

describe('after a failed download', () => {
  async function launchWithFailedDownload() {
    const phone = await createTestPhone({ backend });
    const restoreRoute = phone.backend.overrideRoute('GET /datapack/{version}', () =>
      createErrorResponse(503),
    );
    const app = await launchApp(phone);
    restoreRoute();
    return app;
  }

  it('sends no request during the retry delay', async () => {
    const app = await launchWithFailedDownload();

    await advanceTime(14_000);

    expect(app.backend.getRequests('GET /datapack/{version}')).toHaveLength(1);
  });

  it('retries after the delay', async () => {
    const app = await launchWithFailedDownload();

    await advanceTime(15_000);

    await waitFor(() => expect(getVersion(app)).toBe(NEW_VERSION));
  });

  it('retries at once on another connection', async () => {
    const app = await launchWithFailedDownload();

    await app.updateDevice({ connectionType: 'cellular' });

    await waitFor(() => expect(getVersion(app)).toBe(NEW_VERSION));
  });
});

describe('with Wi-Fi only', () => {
  const options = {
    backend,
    storedState: wifiOnly,
    device: { connectionType: 'cellular' as const },
  };

  it('downloads nothing on mobile data', async () => {
    const app = await renderApp(options);

    await advanceTime(60_000);

    expect(app.backend.getRequests('GET /datapack/{version}')).toEqual([]);
  });

  it('updates when Wi-Fi appears', async () => {
    const app = await renderApp(options);

    await app.updateDevice({ connectionType: 'wifi' });

    await waitFor(() => expect(getVersion(app)).toBe(NEW_VERSION));
  });

  it('aborts a download when Wi-Fi gives way to mobile data', async () => {
    const phone = await createTestPhone({ backend, storedState: wifiOnly });
    const { requests } = holdDownloads(phone.fakes.files);
    const app = await launchApp(phone);

    await app.updateDevice({ connectionType: 'cellular' });

    expect(requests.map(({ signal }) => signal.aborted)).toEqual([true]);
  });
});
