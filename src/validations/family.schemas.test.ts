import { contactFormSchema } from './family.schemas';

function parseContact(overrides) {
  return contactFormSchema.safeParse({
    name: '花子',
    relation: '',
    phone: '09012345678',
    ...overrides,
  });
}

describe('contactFormSchema', () => {
  it.each([
    ['090-1234-5678', '09012345678'],
    ['０９０１２３４５６７８', '09012345678'],
    ['０９０ー１２３４ー５６７８', '09012345678'],
    ['090ｰ1234−5678', '09012345678'],
    [' 090\u30001234 5678\n', '09012345678'],
    ['（054）123－4567', '0541234567'],
    ['+81 90-1234-5678', '09012345678'],
    ['＋８１ (0)90 1234 5678', '09012345678'],
    ['+81 3 1234 5678', '0312345678'],
    ['\u202a090\u20111234\u20115678\u202c', '09012345678'],
  ])('reads the phone number %j as %s', (phone, expectedDigits) => {
    expect(parseContact({ phone }).data?.phone).toBe(expectedDigits);
  });

  it.each([
    '',
    '123',
    '054123456',
    '090123456789',
    '090-1234-567a',
    '+1 415 555 0100',
    '0901234567#',
  ])('rejects the phone number %j', (phone) => {
    expect(parseContact({ phone }).error?.issues).toMatchObject([
      { message: 'common.formErrors.phoneInvalid' },
    ]);
  });

  it('rejects a name of only spaces', () => {
    expect(parseContact({ name: ' \u3000' }).error?.issues).toMatchObject([
      { message: 'common.formErrors.nameRequired' },
    ]);
  });

  it('rejects a name of 41 characters', () => {
    expect(parseContact({ name: '花'.repeat(41) }).error?.issues).toMatchObject([
      { message: 'common.formErrors.tooLong' },
    ]);
  });
});
