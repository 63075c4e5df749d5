import { screen } from '@testing-library/react-native';

import { createPoint } from '../factories';
import { renderApp } from '../renderApp';
import { longPressMap } from '../support/nativeMap';

describe('acceptance check 6: a long press outside all hazard coverage', () => {
  it('shows "No data for this location" in place of any result', async () => {
    await renderApp();

    await longPressMap(createPoint(5_000));

    expect(screen.getByRole('heading', { name: 'No data for this location' })).toBeOnTheScreen();
    expect(screen.queryByText('Outside the zone')).toBeNull();
  });
});
