import { screen } from '@testing-library/react-native';

import {
  createFacility,
  createFacilityStatus,
  createPoint,
  createWalkingRoute,
} from '../../../test/factories';
import { advanceTime } from '../../../test/support/advanceTime';
import { renderGuidanceScreen, updateDeviceAndRefresh } from '../../../test/support/guidance';

const VOICE_ON = { storedState: { settings: { isVoiceGuidanceEnabled: true } } };
const SCREEN_READER_ON = { device: { isScreenReaderEnabled: true } };

const renderCompass = (options, params) => renderGuidanceScreen('Compass', options, params);
const getLastUtterance = (app) => app.fakes.feedback.utterances.at(-1).text;

describe('spoken guidance', () => {
  it('is off by default', async () => {
    const app = await renderCompass();
    expect(app.fakes.feedback.utterances).toEqual([]);
  });

  it('says the direction and the distance once switched on', async () => {
    const app = await renderCompass();
    await app.user.press(screen.getByRole('switch', { name: 'Spoken guidance' }));
    await advanceTime(1_000);
    expect(getLastUtterance(app)).toMatch(
      /^Pointing in a straight line to Higashi.+\. Straight ahead, 300 metres to go\.$/,
    );
  });

  it('speaks Japanese when that is the chosen language', async () => {
    const app = await renderCompass({ ...VOICE_ON, language: 'ja' });
    expect(app.fakes.feedback.utterances).toEqual([
      {
        language: 'ja',
        text: 'ひがししょうがっこうの方向を、直線でご案内します。 まっすぐ前です。あと300メートル。',
      },
    ]);
  });

  it('gives notice of a turn on a route', async () => {
    const app = await renderCompass(
      { ...VOICE_ON, device: { position: createPoint(172, 45), magneticHeadingDeg: 45 } },
      { routePath: createWalkingRoute().path },
    );
    expect(getLastUtterance(app)).toMatch(/^Following the route.+Turn left in 40 metres\.$/);
  });

  it('reads the conditions on arrival', async () => {
    const app = await renderCompass({
      ...VOICE_ON,
      language: 'ja',
      device: { position: createPoint(290) },
      pack: { facilities: [createFacility({ conditions: '洪水：2階以上' })] },
    });
    expect(getLastUtterance(app)).toMatch(/^ひがししょうがっこうに到着しました。 洪水：2階以上。/);
  });

  it.each([
    [{ accuracyM: 80 }, 'Low accuracy.'],
    [{ headingAccuracyGrade: 0 }, 'Calibrate sensor.'],
    [{ permissions: { location: 'denied' } }, 'Your location is needed.'],
  ])('after %j says "%s"', async (changes, expected) => {
    const app = await renderCompass(VOICE_ON);
    await app.updateDevice(changes);
    await advanceTime(10_000);
    expect(getLastUtterance(app)).toContain(expected);
  });

  it('warns when the target is full', async () => {
    const facilityStatuses = [createFacilityStatus({ openStatus: 'full' })];
    const app = await renderCompass({ ...VOICE_ON, backend: { facilityStatuses } });
    expect(getLastUtterance(app)).toMatch(/full/i);
  });

  it('stops when the screen closes', async () => {
    const app = await renderCompass(VOICE_ON);
    await app.user.press(screen.getByRole('button', { name: 'Back' }));
    expect(app.fakes.feedback.isSpeaking()).toBe(false);
  });
});

describe('screen-reader announcements', () => {
  it('lead to the shelter with four announcements in a minute’s walk', async () => {
    const app = await renderCompass({
      device: { isScreenReaderEnabled: true, position: createPoint(240) },
    });
    for (let distanceM = 242; distanceM < 300; distanceM += 2) {
      await updateDeviceAndRefresh(app, {
        position: createPoint(distanceM),
        magneticHeadingDeg: distanceM % 7,
      });
    }
    expect(app.fakes.feedback.announcements).toEqual([
      expect.stringMatching(/Straight ahead, 60 metres to go\.$/),
      expect.stringMatching(/^Straight ahead, 4\d metres to go\.$/),
      expect.stringMatching(/^Straight ahead, 3\d metres to go\.$/),
      expect.stringMatching(/^You have arrived at Higashi/),
    ]);
  });

  it('do not repeat what spoken guidance says', async () => {
    const app = await renderCompass({ ...VOICE_ON, ...SCREEN_READER_ON });
    expect(app.fakes.feedback.announcements).toEqual([]);
  });
});

describe('haptics', () => {
  it('pulse when the user turns to face the target', async () => {
    const app = await renderCompass({ device: { magneticHeadingDeg: 90 } });
    await app.updateDevice({ magneticHeadingDeg: 5 });
    expect(app.fakes.feedback.haptics).toEqual(['alignment']);
  });

  it('pulse on arrival', async () => {
    const app = await renderCompass({ device: { magneticHeadingDeg: 90 } });
    await updateDeviceAndRefresh(app, { position: createPoint(290) });
    expect(app.fakes.feedback.haptics).toEqual(['arrival']);
  });
});
