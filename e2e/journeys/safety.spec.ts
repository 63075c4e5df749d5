import { createNotice } from '../../test/factories/notice';
import { createContact, createPersonalState } from '../../test/factories/safety';
import { fillField, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { allowOnboardingPermissions } from '../support/onboarding';

test('acceptance check 10: a message saves at 100 characters and not at 101', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await page.getByRole('tab', { name: 'Safety' }).click();
  await page.getByRole('radio', { name: 'Safe' }).click();

  await fillField(page, 'Message', 'あ'.repeat(101));
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Use 100 characters or fewer.');
  await expect(page.getByText('Last saved')).toBeHidden();

  await fillField(page, 'Message', 'あ'.repeat(100));
  await pressButton(page, 'Save');
  await expect(page.getByText('Saved, not yet shared')).toBeVisible();

  await app.relaunchApp();
  await page.getByRole('tab', { name: 'Safety' }).click();
  await pressButton(page, 'History');
  await expect(app.getByText('あ'.repeat(100), { exact: true })).toBeVisible();
});

test('acceptance check 11: a contact saves with 11 digits and not with "123"', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await page.getByRole('tab', { name: 'Safety' }).click();
  await pressButton(page, 'Add a contact');
  await fillField(page, 'Name', '山田 花子');

  await fillField(page, 'Phone number', '123');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('10 or 11 digits');

  await fillField(page, 'Phone number', '09012345678');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: '山田 花子, Not checked yet' })).toBeVisible();
});

test('acceptance check 12: Delete all data leads to onboarding and an empty app', async ({
  app,
  page,
}) => {
  const storedNotice = createNotice({ issuedAt: new Date().toISOString() });
  await app.launchApp({
    storedState: createPersonalState(),
    storedNotices: [storedNotice],
    responses: { '/notices': { notices: [], cursor: '1', hasMore: false } },
  });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete');
  await expect(page.getByText('All data deleted')).toBeVisible();

  await app.relaunchApp();
  await allowOnboardingPermissions(app);
  await pressButton(page, 'Download');
  await page.getByRole('button', { name: 'Open the map' }).click({ timeout: 90_000 });
  await pressButton(page, 'Done');

  await pressButton(page, 'Favourites');
  await expect(page.getByText('No favourites yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Notices' }).click();
  await expect(page.getByRole('heading', { name: 'No notices' })).toBeVisible();
  await page.getByRole('tab', { name: 'Safety' }).click();
  await expect(page.getByText('No family added yet')).toBeVisible();
  await pressButton(page, 'History');
  await expect(page.getByText('No status saved yet')).toBeVisible();
});

test('a call is followed by a recorded result', async ({ app, page }) => {
  await app.launchApp({ storedState: { family: { contacts: [createContact()], checkLogs: [] } } });
  await page.getByRole('tab', { name: 'Safety' }).click();

  await pressButton(page, 'Call 山田 花子');
  await expect(page.getByRole('dialog', { name: 'Another app' })).toContainText('tel:09012345678');
  await pressButton(page, 'Done');
  await page.getByRole('radio', { name: 'No answer' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: '山田 花子, 母, No answer' })).toBeVisible();
});

test('an IME composition that passes the length limit is converted whole', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await page.getByRole('tab', { name: 'Safety' }).click();
  await fillField(page, 'Message', 'あ'.repeat(97));
  const session = await page.context().newCDPSession(page);

  await session.send('Input.imeSetComposition', {
    text: 'ひなんじょ',
    selectionStart: 5,
    selectionEnd: 5,
  });
  await expect(page.getByText('102 / 100')).toBeVisible();
  await session.send('Input.insertText', { text: '避難所' });

  await expect(page.getByRole('textbox')).toHaveValue(`${'あ'.repeat(97)}避難所`);
});
