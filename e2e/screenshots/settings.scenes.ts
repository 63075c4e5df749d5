import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { createRevealOptions } from '../support/revealElement';
import { createScrollOptions } from '../support/scrolling';

test('Settings', async ({ app, page, t }) => {
  const scrollToHeading = (name: string) =>
    createScrollOptions(page.getByRole('heading', { name, exact: true }));
  await app.launchApp();
  await app.openScreen('Tabs', { screen: 'Settings' });
  await expect(app.getByText(t('settings.readiness.connected'), { exact: true })).toBeVisible();
  await app.captureScene('main');

  await app.updateDevice({ permissions: { backgroundLocation: 'granted' } });
  await expect(app.getByText(t('settings.readiness.ready'))).toBeVisible();
  await app.captureScene('ready');
  await app.captureScene('categories', scrollToHeading(t('watchAreas.categories.title')));
  await page.getByRole('switch', { name: t('notices.categories.evacuation') }).click();
  await app.captureScene(
    'categories-evacuation-off',
    scrollToHeading(t('watchAreas.categories.title')),
  );
  await app.captureScene('app-section', scrollToHeading(t('settings.appSection')));

  await pressButton(page, t('settings.deleteAll.action'));
  await app.captureScene('delete-confirmation');
  await pressButton(page, t('common.cancel'));

  await app.openScreen('About');
  await app.captureScene('about');
  await app.captureScene('about-credits', scrollToHeading(t('settings.about.dataTitle')));

  await app.openScreen('Privacy');
  await app.captureScene('privacy');
  await app.captureScene('privacy-sent', scrollToHeading(t('settings.privacy.sentTitle')));
});

test('Settings with nothing set up', async ({ app, page, t }) => {
  await app.launchApp({
    isPackInstalled: false,
    device: { connectionType: 'none', permissions: { notifications: 'denied' } },
  });
  await app.openScreen('Tabs', { screen: 'Settings' });
  await app.captureScene('unready');

  await app.openScreen('About');
  await app.captureScene(
    'about-no-pack',
    createRevealOptions(app.getByText(t('settings.about.noPack')).locator('../..'), [
      page.getByRole('heading', { name: t('common.appName') }).locator('../..'),
      app.getByText(t('settings.about.disclaimer')).locator('../..'),
      page.getByRole('heading', { name: t('settings.about.dataTitle') }),
    ]),
  );
  await pressButton(page, t('common.back'));

  await page.evaluate(() => {
    window.shirubePreview.services.dataPack.deleteAllFiles = () => new Promise(() => undefined);
  });
  await pressButton(page, t('settings.deleteAll.action'));
  await pressButton(page, t('common.delete'));
  await app.captureScene('deleting');
});
