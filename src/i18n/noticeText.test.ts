import { createEvacuationOrder, createNotice } from '../../test/factories';
import { createCancellation, createSedimentAlert } from '../../test/factories/noticeChain';
import { createWatchPlace } from '../../test/factories/watchArea';
import {
  composeNotification,
  formatHeadline,
  formatLevelAction,
  formatLevelLabel,
  formatPlaceLabel,
} from './noticeText';

const order = createEvacuationOrder();
const translations = {
  en: { title: 'Evacuate now', body: 'The river may flood.', areaName: 'Honcho' },
};
const currentPosition = createWatchPlace({ label: '', useCurrent: true });

describe('formatLevelLabel', () => {
  it.each([
    ['a city order', order, '警戒レベル4', 'Alert level 4'],
    ['a sediment alert', createSedimentAlert(), 'レベル3相当', 'Equivalent to level 3'],
    [
      'a weather warning',
      createNotice({ category: 'weather', level: 'emergency', alertLevel: 5 }),
      'レベル5相当',
      'Equivalent to level 5',
    ],
    [
      'a weather advisory without an alert level',
      createNotice({ category: 'weather', level: 'advisory' }),
      '注意報',
      'Advisory',
    ],
    ['city news', createNotice(), 'お知らせ', 'Notice'],
    ['a lift', createCancellation(order), '解除', 'Lifted'],
  ])('labels %s', (_description, notice, expectedJapanese, expectedEnglish) => {
    expect([formatLevelLabel(notice, 'ja'), formatLevelLabel(notice, 'en')]).toEqual([
      expectedJapanese,
      expectedEnglish,
    ]);
  });
});

describe('formatLevelAction', () => {
  it.each([
    ['level 4', order, '危険な場所から全員避難'],
    ['level 5', { ...order, alertLevel: 5 }, '命の危険 直ちに安全確保！'],
    ['a lift', createCancellation(order), null],
    ['a notice without an alert level', createNotice(), null],
  ])('gives the action of %s', (_description, notice, expectedAction) => {
    expect(formatLevelAction(notice, 'ja')).toBe(expectedAction);
  });
});

describe('formatHeadline', () => {
  it('uses the published English title', () => {
    expect(formatHeadline({ ...order, translations }, 'en')).toBe('Evacuate now');
  });

  it.each([
    ['Evacuation Instruction (flood)', order],
    [
      'Emergency Safety Measures (flood, landslide)',
      createEvacuationOrder({ alertLevel: 5, hazardTypes: ['flood', 'sediment'] }),
    ],
    ['Evacuation notice lifted (flood)', createCancellation(order)],
    ['High landslide risk', createSedimentAlert()],
    ['Weather Advisory', createNotice({ category: 'weather', level: 'advisory' })],
    ['Notice from the city', createNotice()],
  ])('composes "%s" without English text', (expectedHeadline, notice) => {
    expect(formatHeadline(notice, 'en')).toBe(expectedHeadline);
  });

  it.each([
    ['【訓練】避難指示を発令しました', 'ja', {}],
    ['【訓練】避難指示', 'ja', { title: '【訓練】避難指示' }],
    ['[Drill] Evacuation Instruction (flood)', 'en', {}],
    ['[Drill] Evacuate now', 'en', { translations }],
  ] as const)('labels a drill once in "%s"', (expectedHeadline, language, overrides) => {
    expect(formatHeadline({ ...order, ...overrides, isDrill: true }, language)).toBe(
      expectedHeadline,
    );
  });
});

describe('formatPlaceLabel', () => {
  it.each([
    ['本町・栄町', order, []],
    ['現在地・実家の周辺（本町・栄町）', order, [currentPosition, createWatchPlace()]],
    ['実家の周辺', createSedimentAlert(), [createWatchPlace()]],
    ['市内全域', createNotice(), [createWatchPlace()]],
  ])('gives "%s"', (expectedLabel, notice, coveredPlaces) => {
    expect(formatPlaceLabel(notice, coveredPlaces, 'ja')).toBe(expectedLabel);
  });

  it.each([
    ['市内全域', 'The whole city'],
    ['本町を除く市内全域', '本町を除く市内全域'],
  ])('gives the untranslated area %s in English as "%s"', (areaName, expectedLabel) => {
    expect(formatPlaceLabel(createNotice({ areaName }), [], 'en')).toBe(expectedLabel);
  });

  it.each(['{{areaName}}', '$t(common.save)', '$& <b>'])(
    'keeps the label "%s" as text',
    (label) => {
      expect(formatPlaceLabel(order, [createWatchPlace({ label })], 'ja')).toBe(
        `${label}の周辺（本町・栄町）`,
      );
    },
  );
});

describe('composeNotification', () => {
  it('names the level and the covered place above the text', () => {
    expect(composeNotification({ ...order, translations }, [currentPosition], 'en')).toEqual({
      noticeId: 'order-1',
      title: 'Evacuate now',
      body: 'Alert level 4 · Around your location (Honcho)\nThe river may flood.',
      level: 'emergency',
    });
  });

  it('states the action in English above untranslated text', () => {
    expect(composeNotification(order, [], 'en').body.split('\n').slice(1, 3)).toEqual([
      'Everyone: evacuate from dangerous places',
      '避難指示を発令しました',
    ]);
  });

  it('gives the lift of an emergency the lowest urgency', () => {
    expect(composeNotification(createCancellation(order), [], 'ja').level).toBe('info');
  });
});
