import type { Language } from '@/types/device';
import type { FamilyContact } from '@/types/safety';

import type { StoredState } from '../../dev/fakes/storedRows';
import { createCheckLog, createContact, createSafetyStatus } from '../../test/factories/safety';
import { fillField, pressButton } from '../support/controls';
import { NEAREST_SHELTER_NAME } from '../support/demoCity';
import { expect, test } from '../support/fixtures';
import { createRevealOptions, isBottomEdgeVisible } from '../support/revealElement';
import { getRelativeTimestamp } from '../support/sceneNotices';
import { createScrollOptions } from '../support/scrolling';

/** What the user has typed, in each language. */
const USER_TEXTS = {
  ja: {
    shortMessage: '自宅の2階にいます',
    longMessage:
      '家族3人と犬1匹で体育館の2階にいます。水と食料は3日分あります。祖母の薬が明日でなくなるので、届けられる人がいたら連絡してください。',
    postscript: '携帯電話の電池が少ないので、返事は夜になります。心配しないでください。',
    note: '近所の方と体育館にいる。',
    mother: { name: '山田 花子', relation: '母' },
    sisterInLaw: { name: '勅使河原 エリザベス 真理子', relation: '義理の姉（東京に単身赴任中）' },
    friend: { name: '佐藤 健', relation: '' },
    familyNames: ['山田', '佐藤', '鈴木', '高橋'],
    givenNames: ['花子', '太郎', '美咲', '健一', 'さくら'],
  },
  en: {
    shortMessage: 'Upstairs at home',
    longMessage:
      'All three of us are in the gym. Grandma’s medicine runs out tomorrow. Call if you can bring some.',
    postscript: ' Thank you!',
    note: 'At the gym with a neighbour.',
    mother: { name: 'Mary Clark', relation: 'Mother' },
    sisterInLaw: { name: 'Alexandra Elizabeth Montgomery', relation: 'Sister-in-law, Tokyo' },
    friend: { name: 'Ken Sato', relation: '' },
    familyNames: ['Clark', 'Sato', 'Silva', 'Nguyen'],
    givenNames: ['Mary', 'Tom', 'Emma', 'Ken', 'Sara'],
  },
};

function createFullContactList(language: Language): FamilyContact[] {
  const { familyNames, givenNames } = USER_TEXTS[language];
  return familyNames.flatMap((familyName) =>
    givenNames.map((givenName) => {
      const name = language === 'ja' ? `${familyName} ${givenName}` : `${givenName} ${familyName}`;
      return createContact({ id: name, name, relation: '' });
    }),
  );
}

function createStoredState(language: Language): StoredState {
  const { shortMessage, longMessage, note, mother, sisterInLaw, friend } = USER_TEXTS[language];
  return {
    family: {
      contacts: [
        createContact(mother),
        createContact({ id: 'contact-2', ...sisterInLaw }),
        createContact({ id: 'contact-3', ...friend, phone: '0541234567' }),
      ],
      checkLogs: [
        createCheckLog({ checkedAt: getRelativeTimestamp(-40), note }),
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
          message: longMessage,
          createdAt: getRelativeTimestamp(-20),
          sharedAt: getRelativeTimestamp(-19),
        }),
        createSafetyStatus({
          id: 'status-2',
          status: 'injured',
          message: '',
          createdAt: getRelativeTimestamp(-80),
        }),
        createSafetyStatus({
          id: 'status-3',
          message: shortMessage,
          createdAt: getRelativeTimestamp(-1500),
        }),
      ],
    },
  };
}

/** Runs in the page. For a field so tall that its error is out of view below it. */
function scrollPastFirstLines(field: HTMLElement): void {
  const { lineHeight, paddingTop } = getComputedStyle(field);
  const hiddenLineCount = Math.floor(field.clientHeight / parseFloat(lineHeight) / 3);
  field.style.scrollMarginTop = `calc(-${hiddenLineCount} * ${lineHeight} - ${paddingTop} + 4px)`;
  field.scrollIntoView({ block: 'start' });
}

test('My status', async ({ app, language, page, t }) => {
  const historyButton = page.getByRole('button', { name: t('safety.history.open'), exact: true });
  const familyHeading = page.getByRole('heading', { name: t('safety.family.title'), exact: true });
  const saveButton = page.getByRole('button', { name: t('common.save'), exact: true });
  const options = page.getByRole('radio');
  const atCard = createRevealOptions(saveButton, [historyButton, options.nth(0), options.nth(1)]);
  await app.launchApp();
  await app.openScreen('Tabs', { screen: 'Safety' });
  await app.captureScene('empty');
  await app.captureScene(
    'family-empty',
    createRevealOptions(page.getByRole('button', { name: t('safety.family.addContact') }), [
      historyButton,
      familyHeading,
    ]),
  );
  await app.captureScene(
    'export-empty',
    createRevealOptions(app.getByText(t('safety.export.states.empty')), [
      familyHeading,
      page.getByRole('heading', { name: t('safety.tools.title') }),
    ]),
  );

  await pressButton(page, t('common.save'));
  await app.captureScene('status-required', atCard);

  const { shortMessage, longMessage, postscript } = USER_TEXTS[language];
  await page.getByRole('radio', { name: t('safety.statuses.safe') }).click();
  await fillField(page, t('safety.myStatus.message'), `${longMessage}${postscript}`);
  const atMessage = createRevealOptions(saveButton, [
    historyButton,
    app.getByText(t('safety.myStatus.message'), { exact: true }),
  ]);
  await app.captureScene('status-too-long', {
    async prepareVariant() {
      await atMessage.prepareVariant();
      if (await saveButton.evaluate(isBottomEdgeVisible)) return;
      await page
        .getByRole('textbox', { name: t('safety.myStatus.message') })
        .evaluate(scrollPastFirstLines);
    },
  });

  await fillField(page, t('safety.myStatus.message'), shortMessage);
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

test('Saved status', async ({ app, language, page, t }) => {
  await app.launchApp();
  await app.openScreen('Tabs', { screen: 'Safety' });
  await page.getByRole('radio', { name: t('safety.statuses.safe') }).click();
  await fillField(page, t('safety.myStatus.message'), USER_TEXTS[language].shortMessage);
  await app.captureScene('status-saved', {
    // The toast's timeout is shorter than the capture of all variants.
    async prepareVariant() {
      await pressButton(page, t('common.save'));
      await expect(app.getByText(t('safety.myStatus.saved')).first()).toBeInViewport();
    },
  });
});

test('Family and history', async ({ app, language, page, t }) => {
  await app.launchApp({ storedState: createStoredState(language) });
  await app.openScreen('Tabs', { screen: 'Safety' });
  await fillField(page, t('safety.myStatus.message'), USER_TEXTS[language].shortMessage);
  await page.getByRole('radio', { name: t('safety.statuses.safe') }).click();
  await app.captureScene('main');
  await app.captureScene(
    'family',
    createScrollOptions(page.getByRole('button', { name: t('safety.family.addContact') })),
  );

  await pressButton(
    page,
    t('safety.family.boardContact', { name: USER_TEXTS[language].mother.name }),
  );
  await app.captureScene('message-board');
  await pressButton(page, t('common.cancel'));

  await app.openScreen('StatusHistory');
  await app.captureScene('history');

  await app.openScreen('ContactDetail', { contactId: 'contact-1' });
  await app.captureScene('contact');

  await app.openScreen('ContactForm', { contactId: 'contact-2' });
  await app.captureScene('contact-edit');
  await pressButton(page, t('safety.contact.delete'));
  await app.captureScene('contact-delete');
  await pressButton(page, t('common.cancel'));

  await app.openScreen('CheckLogForm', { contactId: 'contact-1' });
  await page.getByRole('radio', { name: t('safety.results.unreachable') }).click();
  await app.captureScene(
    'check-log-form',
    createRevealOptions(page.getByRole('textbox', { name: t('safety.checkLog.note') }), [
      app
        .getByText(USER_TEXTS[language].mother.name, { exact: true })
        .filter({ visible: true })
        .last(),
      app.getByText(t('safety.checkLog.question')),
    ]),
  );

  await app.openScreen('ContactDetail', { contactId: 'contact-3' });
  await app.captureScene('contact-unchecked');

  await app.openScreen('ContactForm', {});
  await fillField(page, t('safety.contact.phone'), '123');
  await pressButton(page, t('common.save'));
  await app.captureScene('contact-errors');
  await pressButton(page, t('common.back'));
  await app.captureScene('contact-discard');
});

test('Full contact list', async ({ app, language, page, t }) => {
  await app.launchApp({
    storedState: { family: { contacts: createFullContactList(language), checkLogs: [] } },
  });
  await app.openScreen('Tabs', { screen: 'Safety' });
  await app.captureScene(
    'family-full',
    createScrollOptions(page.getByRole('heading', { name: t('safety.family.title'), exact: true })),
  );
});
