import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { getMarkers, pressMarker } from '../support/nativeMap';

const AIRPLANE_MODE = { device: { connectionType: 'none' } } as const;

describe('acceptance check 2: the Map in airplane mode', () => {
  it('shows the offline badge', async () => {
    await renderApp(AIRPLANE_MODE);

    expect(screen.getByText('Offline')).toBeVisible();
  });

  it('draws the pins', async () => {
    await renderApp(AIRPLANE_MODE);

    expect(getMarkers().map(({ accessibilityLabel }) => accessibilityLabel)).toEqual([
      'Your position',
      '東小学校, Evacuation shelter',
      '中央公園, Emergency evacuation site',
      '本町郵便局, AED',
    ]);
  });

  it('shows the details of a tapped shelter', async () => {
    await renderApp(AIRPLANE_MODE);

    await pressMarker(/東小学校/);

    expect(screen.getByRole('heading', { name: '東小学校' })).toBeOnTheScreen();
    expect(screen.getByText('栄町5-14-1')).toBeOnTheScreen();
  });
});
