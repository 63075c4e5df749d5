import type { StoredState } from '../../dev/fakes/storedRows';
import { createCheckLog, createContact, createSafetyStatus } from '../../test/factories/safety';
import { fillField, pressButton } from '../support/controls';
import { NEAREST_SHELTER_NAME } from '../support/demoCity';
import { test } from '../support/fixtures';
import { getRelativeTimestamp } from '../support/sceneNotices';
import { createScrollOptions } from '../support/scrolling';

const LONG_MESSAGE =
  '家族3人と犬1匹で体育館の2階にいます。水と食料は3日分あります。祖母の薬が明日でなくなるので、届けられる人がいたら連絡してください。';

const SHORT_MESSAGES = {
  ja: '家族3人、自宅の2階にいます。',
  en: 'The three of us are upstairs at home.',
};

const FULL_CONTACT_LIST = ['山田', '佐藤', '鈴木', '高橋'].flatMap((familyName) =>
  ['花子', '太郎', '美咲', '健一', 'さくら'].map((givenName) => {
    const name = `${familyName} ${givenName}`;
    return createContact({ id: name, name, relation: '' });
  }),
);

const STORED_STATE: StoredState = {
  family: {
    contacts: [
      createContact(),
      createContact({
        id: 'contact-2',
        name: '勅使河原 エリザベス 真理子アレクサンドラ',
        relation: '義理の姉（東京に単身赴任中）',
      }),
      createContact({ id: 'contact-3', name: 'Ken Yamada', relation: '', phone: '0541234567' }),
    ],
    checkLogs: [
      createCheckLog({ checkedAt: getRelativeTimestamp(-40), note: '近所の方と体育館にいる。' }),
      createCheckLog({
        id: 'check-2',
        contactId: 'contact-2',
        result: 'need_help',
        checkedAt: getRelativeTimestamp(-50),
      }),
      createCheckLog({
        id: 'check-3',
        result: 'unreachable',
        checkedAt: getRelativeTimestamp(-95),
      }),
    ],
  },
  safetyStatuses: {
    records: [
      createSafetyStatus({
        status: 'evacuated',
        facilityId: 'shelter-1',
        facilityName: 'みなも市立総合福祉会館ふれあい交流センター多目的ホール',
        message: LONG_MESSAGE,
        createdAt: getRelativeTimestamp(-20),
        sharedAt: getRelativeTimestamp(-19),
      }),
      createSafetyStatus({
        id: 'status-2',
        status: 'injured',
        message: '',
        createdAt: getRelativeTimestamp(-80),
      }),
      createSafetyStatus({ id: 'status-3', createdAt: getRelativeTimestamp(-1500) }),
    ],
  },
};

test('My status', async ({ app, language, page, t }) => {
  const atCard = createScrollOptions(
    page.getByRole('button', { name: t('safety.history.open'), exact: true }),
  );
  await app.launchApp();
  await app.openScreen('Tabs', { screen: 'Safety' });
  await app.captureScene('empty');
  await app.captureScene(
    'family-empty',
    createScrollOptions(page.getByRole('heading', { name: t('safety.family.title'), exact: true })),
  );

  await fillField(page, t('safety.myStatus.message'), LONG_MESSAGE.repeat(2));
  await pressButton(page, t('common.save'));
  await app.captureScene('status-errors', atCard);

  await fillField(page, t('safety.myStatus.message'), SHORT_MESSAGES[language]);
  await page.getByRole('radio', { name: t('safety.statuses.need_help') }).click();
  await app.captureScene('status-need-help', atCard);

  await page.getByRole('radio', { name: t('safety.statuses.evacuated') }).click();
  await app.captureScene('status-evacuated', atCard);
  await pressButton(page, t('safety.shelter.choose'));
  await app.captureScene('shelter-picker');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: NEAREST_SHELTER_NAME })
    .first()
    .click();
  await app.captureScene('status-shelter-chosen', atCard);

  await app.openScreen('StatusHistory');
  await app.captureScene('history-empty');
});

test('Family and history', async ({ app, language, page, t }) => {
  await app.launchApp({ storedState: STORED_STATE });
  await app.openScreen('Tabs', { screen: 'Safety' });
  await fillField(page, t('safety.myStatus.message'), SHORT_MESSAGES[language]);
  await page.getByRole('radio', { name: t('safety.statuses.safe') }).click();
  await app.captureScene('main');
  await app.captureScene(
    'family',
    createScrollOptions(page.getByRole('button', { name: t('safety.family.addContact') })),
  );

  await pressButton(page, t('safety.family.boardContact', { name: '山田 花子' }));
  await app.captureScene('message-board');
  await pressButton(page, t('common.cancel'));

  await app.openScreen('StatusHistory');
  await app.captureScene('history');

  await app.openScreen('ContactDetail', { contactId: 'contact-1' });
  await app.captureScene('contact');
  await pressButton(page, t('safety.contact.delete'));
  await app.captureScene('contact-delete');
  await pressButton(page, t('common.cancel'));

  await app.openScreen('ContactForm', { contactId: 'contact-2' });
  await app.captureScene('contact-edit');

  await app.openScreen('CheckLogForm', { contactId: 'contact-1' });
  await page.getByRole('radio', { name: t('safety.results.unreachable') }).click();
  await app.captureScene('check-log-form');

  await app.openScreen('ContactDetail', { contactId: 'contact-3' });
  await app.captureScene('contact-unchecked');

  await app.openScreen('ContactForm', {});
  await fillField(page, t('safety.contact.phone'), '123');
  await pressButton(page, t('common.save'));
  await app.captureScene('contact-errors');
  await pressButton(page, t('common.back'));
  await app.captureScene('contact-discard');
});

test('Toast', async ({ app, page, t }) => {
  await app.launchApp();
  await app.openScreen('Tabs', { screen: 'Safety' });
  // The toast has a timeout, so each variant shows it again.
  await app.captureScene('export-empty', {
    prepareVariant: () => page.getByRole('button', { name: t('safety.export.action') }).click(),
  });
});

test('Full contact list', async ({ app, page, t }) => {
  await app.launchApp({ storedState: { family: { contacts: FULL_CONTACT_LIST, checkLogs: [] } } });
  await app.openScreen('Tabs', { screen: 'Safety' });
  await app.captureScene(
    'family-full',
    createScrollOptions(page.getByRole('heading', { name: t('safety.family.title'), exact: true })),
  );
});
