import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';

import { networkAdapter } from './network.adapter';

jest.mock('expo-network');

const { CELLULAR, ETHERNET, NONE, UNKNOWN, VPN, WIFI } = NetworkStateType;

describe('networkAdapter', () => {
  it.each([
    [WIFI, 'wifi'],
    [ETHERNET, 'wifi'],
    [CELLULAR, 'cellular'],
    [VPN, 'cellular'],
    [UNKNOWN, 'cellular'],
    [NONE, 'none'],
  ])('classifies %s as %s', async (type, expectedType) => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ type });

    expect(await networkAdapter.getConnectionType()).toBe(expectedType);
  });

  it('reports only changes of the connection type', () => {
    const listener = jest.fn();
    networkAdapter.watchConnectionType(listener);

    for (const type of [WIFI, WIFI, NONE, WIFI]) {
      jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ type });
    }

    expect(listener.mock.calls.flat()).toEqual(['wifi', 'none', 'wifi']);
  });
});
