import { STORED_SLICE_NAMES } from '@/redux/storedSlices';

import { startProcess } from './createTestStore';
import { createTestPhone } from './support/createTestPhone';

/**
 * Rows as format version 1 wrote them. Never edit them to follow the code: installed apps hold such
 * rows, so a change that fails these tests needs a migration (docs/device-storage.md).
 */
const VERSION_1_SLICES = {
  dataPack:
    '{"version":1,"state":{"isDownloadRequested":true,"meshTiles":{"version":"20270401","meshCodes":["51385022"]}}}',
  facilityStatuses:
    '{"version":1,"state":{"statuses":[{"facilityId":"shelter-1","openStatus":"open","updatedAt":"2027-07-09T04:00:00.000Z"}],"fetchedAt":"2027-07-09T05:00:00.000Z"}}',
  family:
    '{"version":1,"state":{"contacts":[{"id":"c1","name":"山田 花子","relation":"母","phone":"09012345678"}],"checkLogs":[{"id":"l1","contactId":"c1","result":"unreachable","note":"留守番電話","checkedAt":"2027-07-09T04:40:00.000Z"}]}}',
  favourites:
    '{"version":1,"state":{"records":[{"facilityId":"shelter-1","addedAt":"2027-07-01T00:00:00.000Z","facilityName":"東小学校"}]}}',
  hazardLayers: '{"version":1,"state":{"visibleLayerIds":["liquefaction"],"opacityPercent":35}}',
  notices:
    '{"version":1,"state":{"receivedIds":["n1"],"readIds":["n1"],"feedPosition":{"cursor":"7","meshCodes":["51385002"]}}}',
  push: '{"version":1,"state":{"topics":["mesh_51385002"],"lastContactAt":"2027-07-09T05:00:00.000Z"}}',
  safetyStatuses:
    '{"version":1,"state":{"records":[{"id":"s1","status":"evacuated","facilityId":"shelter-1","facilityName":"東小学校","message":"体育館にいます","createdAt":"2027-07-09T04:20:00.000Z","sharedAt":"2027-07-09T04:21:00.000Z"}]}}',
  settings:
    '{"version":1,"state":{"categories":{"evacuation":false,"weather":false,"sediment_alert":false,"general":false},"language":"en","pushToken":"token-1","dataPackVersion":"20270401","wifiOnly":true,"hasCompletedOnboarding":true,"hasSeenAlertSetup":true,"isVoiceGuidanceEnabled":true}}',
  watchAreas:
    '{"version":1,"state":{"isCurrentPositionWatched":false,"currentArea":{"id":"current","label":"","lat":34.421,"lon":138.031,"meshCode":"51385002","useCurrent":true},"places":[{"id":"p1","label":"実家","lat":34.439,"lon":138.031,"meshCode":"51385022","useCurrent":false}]}}',
  weather:
    '{"version":1,"state":{"cache":{"lat":34.4208,"lon":138.0313,"fetchedAt":"2027-07-09T05:00:00.000Z","expires":"2027-07-09T06:00:00.000Z","hours":[{"time":"2027-07-09T05:00:00.000Z","tempC":24,"precipMm":12,"windMs":6,"symbol":"rain"}]}}}',
};
const VERSION_1_NOTICE =
  '{"id":"n1","category":"evacuation","level":"emergency","title":"避難指示","body":"避難してください。","areaName":"本町","areaGeo":{"type":"Polygon","coordinates":[[[138,34],[139,34],[139,35],[138,34]]]},"issuedAt":"2027-07-09T04:00:00.000Z","expiresAt":"2027-07-10T04:00:00.000Z","meshCodes":["51385002"],"alertLevel":4,"hazardTypes":["flood"],"supersededNoticeId":"n0","isCancellation":false,"isDrill":false,"translations":{"en":{"title":"Evacuate","body":"Leave now.","areaName":"Honmachi"}}}';

async function openVersion1Storage() {
  const phone = await createTestPhone({ isFreshInstall: true, usesCityPush: true, language: 'ja' });
  const { storage } = phone.fakes;
  for (const [sliceName, json] of Object.entries(VERSION_1_SLICES)) {
    await storage.setItem(`slice:${sliceName}`, json);
    await storage.setItem(`slice:${sliceName}:backup`, json);
  }
  await storage.setItem('notice:n1', VERSION_1_NOTICE);
  await storage.setItem('push:token', 'token-1');
  const testProcess = startProcess(phone);
  await testProcess.store.persistence.waitForRehydration();
  return testProcess;
}

describe('storage in format version 1', () => {
  it('has a row here for every stored slice', () => {
    expect(Object.keys(VERSION_1_SLICES)).toEqual(STORED_SLICE_NAMES);
  });

  it.each(Object.keys(VERSION_1_SLICES))('opens the %s slice whole', async (sliceName) => {
    const { store } = await openVersion1Storage();

    expect(store.getState()[sliceName]).toMatchObject(
      JSON.parse(VERSION_1_SLICES[sliceName]).state,
    );
  });

  it('opens a notice row whole', async () => {
    const { services } = await openVersion1Storage();

    expect(await services.noticeStorage.readNotices()).toEqual([JSON.parse(VERSION_1_NOTICE)]);
  });

  it('keeps the push token', async () => {
    const { services } = await openVersion1Storage();

    expect(await services.push.getToken()).toBe('token-1');
  });
});
