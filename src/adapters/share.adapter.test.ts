import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { shareAdapter } from './share.adapter';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

describe('shareAdapter', () => {
  it.each([
    ['sharedAction', true],
    ['dismissedAction', false],
  ] as const)('reports the result %s as %p', async (action, expectedResult) => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action });

    expect(await shareAdapter.shareText('無事です')).toBe(expectedResult);
  });

  it('shares a file by its URI as plain text', async () => {
    await shareAdapter.shareTextFile('exports/log.txt');

    expect(shareAsync).toHaveBeenCalledWith('file:///mock/document/exports/log.txt', {
      mimeType: 'text/plain',
      UTI: 'public.plain-text',
    });
  });

  it('copies text to the clipboard', async () => {
    await shareAdapter.copyText('09012345678');

    expect(setStringAsync).toHaveBeenCalledWith('09012345678');
  });
});
