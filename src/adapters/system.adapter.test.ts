import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import { flushPromises } from '../../test/support/flushPromises';
import { systemAdapter } from './system.adapter';

jest.mock('expo-keep-awake');
jest.mock('expo-localization');
jest.mock('expo-splash-screen');

describe('systemAdapter', () => {
  it.each([
    ['ja', 'ja'],
    ['en', 'en'],
    ['pt', 'en'],
  ])('maps the device language %s to %s', (languageCode, expectedLanguage) => {
    jest.mocked(getLocales).mockReturnValue([{ languageCode }] as never);

    expect(systemAdapter.getPreferredLanguage()).toBe(expectedLanguage);
  });

  it('does not report the inactive state as a change of foreground', () => {
    const listener = jest.fn();
    systemAdapter.watchForeground(listener);

    for (const state of ['inactive', 'active', 'inactive', 'background', 'active'] as const) {
      jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
    }

    expect(listener.mock.calls.flat()).toEqual([false, true]);
  });

  it('keeps the screen awake while another caller still holds a lock', async () => {
    const activeTags = new Set();
    jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => void activeTags.add(tag));
    jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => void activeTags.delete(tag));
    const releaseFirstLock = systemAdapter.keepScreenAwake();
    systemAdapter.keepScreenAwake();

    releaseFirstLock();
    await flushPromises();

    expect(activeTags.size).toBe(1);
  });
});
