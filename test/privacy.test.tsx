import { act } from '@testing-library/react-native';

import { runBackgroundRefresh } from '@/redux/thunks/backgroundThunks';
import { saveWatchPlace } from '@/redux/thunks/watchAreaThunks';

import { createFacility, createForecast, createNotice } from './factories';
import { createWatchPlace } from './factories/watchArea';
import { renderApp } from './renderApp';
import { advanceTime } from './support/advanceTime';
import { completeOnboarding } from './support/completeOnboarding';
import { pressButton, pressControl } from './support/controls';
import { confirmDeleteAllData, fillStatusForm, submitNewContact } from './support/safetyScreens';

const POSITION = { lat: 34.418765, lon: 138.027654 };
const SHELTER = createFacility({ lat: 34.42345, lon: 138.03123 });

function formatRequest({ method, url, headers, body }) {
  const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
  return [method, decodeURIComponent(url), ...headerLines, body].filter(Boolean).join(' ');
}

/** Every distinct request and socket message in full: method, URL, headers and body. */
function listTraffic(requests) {
  return [...new Set(requests.map(formatRequest))].sort();
}

async function visitMapScreens(app) {
  await app.openScreen('FacilityDetail', { facilityId: SHELTER.id });
  await pressControl(app, 'switch', 'Save as favourite');
  await app.openScreen('HazardCheck', { point: POSITION });
  for (const screenName of ['Compass', 'Ar', 'Route']) {
    await app.openScreen(screenName, { facilityId: SHELTER.id });
  }
}

async function createPersonalRecords(app) {
  await pressControl(app, 'tab', 'Safety');
  await fillStatusForm(app, 'Need help', '自宅の2階にいます。');
  await pressButton(app, 'Share');
  await submitNewContact(app, '山田 花子', '09012345678');
  await pressButton(app, 'Call 山田 花子');
  await pressControl(app, 'radio', 'No answer');
  await pressButton(app, 'Save');
  await pressButton(app, /^Export the safety log/);

  await pressControl(app, 'tab', 'Settings');
  await pressControl(app, 'switch', 'Weather');
  await act(() => app.store.dispatch(saveWatchPlace(createWatchPlace())));
  await advanceTime();
}

describe('network traffic', () => {
  it('holds only the token, mesh codes, a mesh centre and the ends of the route', async () => {
    const firstLaunch = await renderApp({
      isFreshInstall: true,
      usesCityPush: true,
      device: { position: POSITION },
      pack: { facilities: [SHELTER] },
      backend: { forecast: createForecast() },
    });

    await completeOnboarding(firstLaunch);
    await visitMapScreens(firstLaunch);
    await firstLaunch.publishNotice(createNotice({ id: 'notice-1' }));
    await firstLaunch.openScreen('NoticeDetail', { noticeId: 'notice-1' });
    const app = await firstLaunch.relaunchApp();
    await createPersonalRecords(app);
    await act(() => app.store.dispatch(runBackgroundRefresh()));
    await confirmDeleteAllData(app);

    expect(listTraffic(app.backend.requests)).toEqual([
      'DELETE https://city.test/push/subscriptions authorization: Bearer push-token-1',
      'GET https://city.test/datapack/20270401',
      'GET https://city.test/datapack/version',
      'GET https://city.test/facilities/status',
      'GET https://city.test/notices?meshCodes=51385002',
      'GET https://city.test/notices?meshCodes=51385002,51385022',
      'GET https://city.test/notices?since=0&meshCodes=51385002',
      'GET https://city.test/notices?since=1&meshCodes=51385002',
      'GET https://city.test/notices?since=1&meshCodes=51385002,51385022',
      'GET https://city.test/route?from=34.418765,138.027654&to=34.423450,138.031230',
      'GET https://city.test/weather?lat=34.420833333333334&lon=138.03125',
      'POST https://city.test/push/tokens',
      'PUT https://city.test/push/subscriptions/mesh_51385002 authorization: Bearer push-token-1',
      'PUT https://city.test/push/subscriptions/mesh_51385022 authorization: Bearer push-token-1',
      'WS wss://city.test/push/stream',
      'WS wss://city.test/push/stream {"token":"push-token-1"}',
    ]);
  }, 120_000);

  it('holds the mesh, but not the position, of a move after Route has closed', async () => {
    const app = await renderApp({ usesCityPush: true });
    await app.openScreen('Route', { facilityId: 'shelter-1' });
    await pressButton(app, 'Back');
    const requestCount = app.backend.requests.length;

    await app.updateDevice({ position: { lat: 35.681236, lon: 139.767125 } });
    await advanceTime(60_000);

    const traffic = listTraffic(app.backend.requests.slice(requestCount)).join('\n');
    expect(traffic).toContain('mesh_53394611');
    expect(traffic).not.toMatch(/35\.681|139\.767/);
  });
});
