import { canOpenURL, openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { linkAdapter } from './link.adapter';

jest.mock('expo-linking');
jest.mock('expo-web-browser');

beforeEach(() => jest.resetAllMocks());

describe('linkAdapter', () => {
  it.each([
    ['dialPhoneNumber', 'tel:09012345678'],
    ['composeSms', 'sms:09012345678'],
  ] as const)('%s opens %s', async (methodName, expectedUrl) => {
    await linkAdapter[methodName]('09012345678');

    expect(openURL).toHaveBeenCalledWith(expectedUrl);
  });

  it('rejects when the device cannot make calls', async () => {
    jest.mocked(openURL).mockRejectedValue(new Error('no handler'));
    jest.mocked(canOpenURL).mockResolvedValue(false);

    await expect(linkAdapter.dialPhoneNumber('119')).rejects.toThrow('no handler');
  });

  it('treats a failure on a device that can call as Cancel, on iOS only', async () => {
    jest.mocked(openURL).mockRejectedValue(new Error('unable to open URL'));
    jest.mocked(canOpenURL).mockResolvedValue(true);

    const [result] = await Promise.allSettled([linkAdapter.dialPhoneNumber('119')]);

    expect(result.status).toBe(Platform.select({ ios: 'fulfilled', android: 'rejected' }));
  });

  it('opens a web page in the in-app browser', async () => {
    await linkAdapter.openWebPage('https://city.test/');

    expect(openBrowserAsync).toHaveBeenCalledWith('https://city.test/');
  });
});
