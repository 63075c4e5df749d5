import { createTimestamp, TEST_TIME_MS } from '../../test/factories';
import { createCheckLog, createContact, createSafetyStatus } from '../../test/factories/safety';
import { composeSafetyLog, composeStatusText } from './safetyText';

describe('composeStatusText', () => {
  it.each([
    [
      'ja',
      '【安否のお知らせ】2027年7月9日 13:20\n東小学校に避難しました。\n所在地：栄町5-14-1\n3人です。',
    ],
    [
      'en',
      'My status at 9 Jul 2027 13:20\nI have evacuated to 東小学校.\nAddress: 栄町5-14-1\n3人です。',
    ],
  ])('names the shelter in %s', (language, expectedText) => {
    const record = createSafetyStatus({
      status: 'evacuated',
      facilityName: '東小学校',
      message: '3人です。',
    });

    expect(composeStatusText(record, language, '栄町5-14-1')).toBe(expectedText);
  });

  it('keeps markup and interpolation syntax in a message as text', () => {
    const record = createSafetyStatus({ message: '<b>{{time}}</b> & $t(common.save)' });

    expect(composeStatusText(record, 'en')).toBe(
      'My status at 9 Jul 2027 13:20\nI am safe.\n<b>{{time}}</b> & $t(common.save)',
    );
  });
});

describe('composeSafetyLog', () => {
  it('lists the statuses, then each contact with its own checks', () => {
    const safetyLog = {
      statuses: [createSafetyStatus({ sharedAt: createTimestamp(-59) })],
      contacts: [createContact(), createContact({ id: 'contact-2', name: 'Ken', relation: '' })],
      checkLogs: [createCheckLog({ note: 'At home' })],
    };

    expect(composeSafetyLog(safetyLog, 'en', TEST_TIME_MS).split('\n\n')).toEqual([
      'Shirube safety log\nExported 9 Jul 2027 14:20',
      '■ My status',
      '9 Jul 2027 13:20  I am safe.\n自宅の2階にいます。\nShared 9 Jul 2027 13:21',
      '■ Family',
      '山田 花子 / 母 / 090-1234-5678\n9 Jul 2027 13:40  Safe\nAt home',
      'Ken / 090-1234-5678\nNot checked yet\n',
    ]);
  });
});
