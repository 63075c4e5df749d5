import { createWatchPlace } from '../../test/factories/watchArea';
import { DEMO_POINTS } from '../support/demoCity';
import { expect, test } from '../support/fixtures';
import { createScrollOptions } from '../support/scrolling';

/** What the user has typed, in each language. */
const USER_TEXTS = {
  ja: {
    home: '自宅',
    relatives: '城山の祖父母が住む家（母方の実家）',
    work: '職場',
    query: 'センター',
    unmatchedQuery: '空港',
  },
  en: {
    home: 'Home',
    relatives: 'Grandparents’ house',
    work: 'Work',
    query: 'senta',
    unmatchedQuery: 'airport',
  },
};

test('Alert Setup', async ({ app }) => {
  await app.launchApp();
  await app.openScreen('AlertSetup');
  await app.captureScene('setup');
});

test('watch areas', async ({ app, page, t }) => {
  const atSection = createScrollOptions(page.getByRole('heading', { name: t('watchAreas.title') }));
  await app.launchApp();
  await app.openScreen('Tabs', { screen: 'Settings' });
  await app.captureScene('areas-default', atSection);

  await app.updateDevice({ permissions: { backgroundLocation: 'denied' } });
  await app.captureScene('areas-background-denied', atSection);

  await app.updateDevice({
    position: { lat: 51.5, lon: -0.12 },
    permissions: { backgroundLocation: 'granted' },
  });
  await app.captureScene('areas-outside-japan', atSection);

  await app.updateDevice({ permissions: { location: 'denied' } });
  await app.captureScene('areas-location-denied', atSection);

  await page.getByRole('switch', { name: t('watchAreas.currentPosition') }).click();
  await app.captureScene('areas-none', atSection);
});

test('saved places', async ({ app, language, page, t }) => {
  const { home, relatives, work } = USER_TEXTS[language];
  const places = [
    createWatchPlace({ id: 'home', label: home, ...DEMO_POINTS.deepFlood }),
    createWatchPlace({ id: 'relatives', label: relatives, ...DEMO_POINTS.sedimentSpecial }),
    createWatchPlace({ id: 'work', label: work, ...DEMO_POINTS.tokyoStation }),
  ];
  await app.launchApp({ storedState: { watchAreas: { places } } });
  await app.openScreen('Tabs', { screen: 'Settings' });
  await app.captureScene(
    'areas-full',
    createScrollOptions(page.getByRole('heading', { name: t('watchAreas.title') })),
  );

  await app.openScreen('WatchPlaceForm', { watchAreaId: 'relatives' });
  await app.captureScene('form-edit');
  const deleteButton = page.getByRole('button', { name: t('watchAreas.form.delete') });
  await app.captureScene('form-edit-hazards', createScrollOptions(deleteButton));

  await deleteButton.click();
  await app.captureScene('form-delete');
});

test('new place', async ({ app, language, page, t }) => {
  const atLocation = createScrollOptions(
    page.getByRole('heading', { name: t('watchAreas.form.location'), exact: true }),
  );
  await app.launchApp();
  await app.openScreen('WatchPlaceForm', {});
  await app.captureScene('form-empty');

  const searchBox = page.getByRole('searchbox', { name: t('watchAreas.form.search') });
  await searchBox.fill(USER_TEXTS[language].query);
  await app.captureScene('form-search', atLocation);
  await searchBox.fill(USER_TEXTS[language].unmatchedQuery);
  await app.captureScene('form-no-results', atLocation);
  await searchBox.clear();

  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await expect(app.getByText(t('common.formErrors.pointRequired')).first()).toBeVisible();
  await app.captureScene('form-errors');
});

test('new place without a data pack', async ({ app }) => {
  await app.launchApp({ isPackInstalled: false, device: { connectionType: 'none' } });
  await app.openScreen('WatchPlaceForm', {});
  await app.captureScene('form-no-pack');
});
