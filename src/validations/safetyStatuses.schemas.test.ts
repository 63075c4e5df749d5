import { statusFormSchema } from './safetyStatuses.schemas';

function parseStatus(overrides) {
  return statusFormSchema.safeParse({ status: 'safe', facility: null, message: '', ...overrides });
}

describe('statusFormSchema', () => {
  it.each([
    [100, true],
    [101, false],
  ])('counts %i surrogate pairs as that many characters', (characterCount, isValid) => {
    expect(parseStatus({ message: '𠮷'.repeat(characterCount) }).success).toBe(isValid);
  });

  it('requires a status', () => {
    expect(parseStatus({ status: null }).error?.issues).toMatchObject([
      { message: 'common.formErrors.statusRequired' },
    ]);
  });

  it('drops a chosen shelter when the status is not Evacuated', () => {
    const { data } = parseStatus({ facility: { id: 'shelter-1', name: '東小学校' } });

    expect(data).toMatchObject({ facilityId: null, facilityName: null });
  });
});
