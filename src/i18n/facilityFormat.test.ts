import { createFacility } from '../../test/factories';
import { listConditionTexts } from './facilityFormat';

describe('listConditionTexts', () => {
  it.each([
    ['洪水：2階以上', 'en', 'Flood: go to floor 2 (2F) or higher'],
    ['洪水：2階以上', 'ja', null],
    ['体育館のみ', 'en', null],
  ])('translates %s in %s as %s', (conditions, language, translatedText) => {
    expect(listConditionTexts(createFacility({ conditions }), language)).toEqual([
      { publishedText: conditions, translatedText },
    ]);
  });

  it('is empty for a facility without conditions', () => {
    expect(listConditionTexts(createFacility({ conditions: '' }), 'en')).toEqual([]);
  });
});
