import { createCancellation, createSuccessor } from '../../test/factories/noticeChain';
import type { AppDriver } from '../support/appDriver';
import { DEMO_POINTS } from '../support/demoCity';
import { expect, test } from '../support/fixtures';
import {
  createNoticePage,
  createParentsHome,
  getRelativeTimestamp,
  ORDER,
  replaceNotices,
  ROUTINE_NOTICES,
  SEDIMENT_ALERT,
} from '../support/sceneNotices';
import { createScrollOptions } from '../support/scrolling';

const STORED_NOTICES = [ORDER, SEDIMENT_ALERT, ...ROUTINE_NOTICES];

const LIFT_TEXT = {
  title: '避難指示を解除しました',
  body: '川の水位が下がったため、避難指示を解除しました。',
  ...createEnglishText({
    title: 'Evacuation Instruction lifted',
    body: 'The river level has fallen.',
  }),
};

/** Replaces parts of the English text of `ORDER`. */
function createEnglishText(overrides: { title?: string; body?: string; areaName?: string }) {
  return { translations: { en: { ...ORDER.translations.en!, ...overrides } } };
}

function launchWithNotices(app: AppDriver) {
  return app.launchApp({
    storedNotices: STORED_NOTICES,
    storedState: {
      watchAreas: { places: [createParentsHome(app.language)] },
      notices: {
        receivedIds: STORED_NOTICES.map(({ id }) => id),
        readIds: ROUTINE_NOTICES.map(({ id }) => id),
      },
    },
    responses: { '/notices': createNoticePage([]), '/push/tokens': 'pending' },
  });
}

async function captureDetail(app: AppDriver, noticeId: string, sceneName: string) {
  await app.openScreen('NoticeDetail', { noticeId });
  await app.captureScene(`detail-${sceneName}`);
}

test('list', async ({ app, page, t }) => {
  await launchWithNotices(app);
  await app.openScreen('Tabs', { screen: 'Notices' });
  await app.captureScene('list');

  await app.mockResponse('/notices', 503);
  await page.getByRole('button', { name: t('alerts.list.refresh') }).click();
  await expect(app.getByText(t('alerts.list.failedWarning'))).toBeVisible();
  await app.captureScene('list-refresh-failed');

  await app.updateDevice({ connectionType: 'none' });
  await app.captureScene('list-offline');
});

test('other lists', async ({ app, page, t }) => {
  await launchWithNotices(app);
  await app.openScreen('Tabs', { screen: 'Notices' });
  await replaceNotices(app, [
    {
      ...ORDER,
      id: 'drill',
      isDrill: true,
      issuedAt: getRelativeTimestamp(0),
      title: 'みなも川の氾濫を想定した総合防災訓練にともなう避難指示の発令について',
      areaName: '本町一丁目から六丁目、栄町一丁目から五丁目、紺屋町、川端町、城山の一部',
      ...createEnglishText({
        title: 'Evacuation Instruction for the city’s Minamo River flood exercise',
        areaName:
          'Honmachi 1 to 6, Sakaemachi 1 to 5, Konyamachi, Kawabatacho and part of Shiroyama',
      }),
    },
    ...ROUTINE_NOTICES,
  ]);
  await app.captureScene('list-drill');

  await replaceNotices(app, [
    ORDER,
    createCancellation(ORDER, { ...LIFT_TEXT, issuedAt: getRelativeTimestamp(-2) }),
    SEDIMENT_ALERT,
  ]);
  await app.captureScene('list-lift');

  const weatherChip = page.getByRole('radio', { name: t('notices.categories.weather') });
  await weatherChip.click();
  await app.captureScene('list-filtered-empty', {
    prepareVariant: () =>
      weatherChip.evaluate((chip) => {
        chip.style.scrollMarginRight = '16px';
        chip.scrollIntoView({ block: 'nearest', inline: 'nearest' });
      }),
  });

  await replaceNotices(app, []);
  await app.captureScene('list-empty');
});

test('nothing stored', async ({ app, page, t }) => {
  await app.launchApp({ responses: { '/notices': 503, '/push/tokens': 'pending' } });
  await app.openScreen('Tabs', { screen: 'Notices' });
  await expect(app.getByText(t('alerts.list.failed.title'))).toBeVisible();
  await app.captureScene('list-empty-failed');

  await app.updateDevice({ connectionType: 'none' });
  await app.captureScene('list-empty-offline');
});

test('loading', async ({ app }) => {
  await app.launchApp({ responses: { '/notices': 'pending', '/push/tokens': 'pending' } });
  await app.openScreen('Tabs', { screen: 'Notices' });
  await app.captureScene('list-loading');
});

test('active details', async ({ app, page, t }) => {
  await launchWithNotices(app);
  await captureDetail(app, ORDER.id, 'level-4');
  const issuedAtLabel = app.getByText(t('alerts.detail.issuedAt'), { exact: true });
  await app.captureScene('detail-facts', createScrollOptions(issuedAtLabel));
  await captureDetail(app, SEDIMENT_ALERT.id, 'saved-place');
  await captureDetail(app, 'thunder', 'advisory');

  await replaceNotices(app, [
    {
      ...ORDER,
      alertLevel: 5,
      areaGeo: null,
      areaName: '市内全域',
      title: '緊急安全確保を発令しました',
      body: 'みなも川が氾濫しました。少しでも高い場所で、命を守る行動をとってください。',
      ...createEnglishText({
        title: 'Emergency Safety Measures issued',
        body: 'The Minamo River has overflowed. Get as high as you can.',
        areaName: 'The whole city',
      }),
    },
    SEDIMENT_ALERT,
  ]);
  await captureDetail(app, ORDER.id, 'level-5');
  await captureDetail(app, SEDIMENT_ALERT.id, 'lower-priority');

  await replaceNotices(app, [
    {
      ...ORDER,
      isDrill: true,
      hazardTypes: ['tsunami'],
      body: '大津波警報が発表されました。',
      ...createEnglishText({ body: 'A Major Tsunami Warning has been issued.' }),
    },
  ]);
  await captureDetail(app, ORDER.id, 'tsunami-drill');
});

test('details without advice', async ({ app, page, t }) => {
  await launchWithNotices(app);
  await captureDetail(app, 'wind', 'expired');
  await captureDetail(app, 'deleted', 'missing');

  await app.updateDevice({ position: DEMO_POINTS.nearFault });
  await app.openScreen('NoticeDetail', { noticeId: ORDER.id });
  await expect(app.getByText(t('alerts.advice.notCovered'))).toBeVisible();
  await app.captureScene('detail-not-covered');

  await app.updateDevice({ permissions: { location: 'denied' } });
  await captureDetail(app, ORDER.id, 'no-position');

  const correction = createSuccessor(ORDER, { issuedAt: getRelativeTimestamp(-3) });
  const lift = createCancellation(correction, {
    ...LIFT_TEXT,
    issuedAt: getRelativeTimestamp(0),
  });
  await replaceNotices(app, [ORDER, correction, lift]);
  await captureDetail(app, ORDER.id, 'superseded');
  await captureDetail(app, lift.id, 'cancellation');
});
