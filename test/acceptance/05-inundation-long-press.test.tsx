import { screen } from '@testing-library/react-native';

import { createHazardZone, createPoint, createSquare } from '../factories';
import { renderApp } from '../renderApp';
import { advanceTime } from '../support/advanceTime';
import { getMarkers, longPressMap } from '../support/nativeMap';

const point = createPoint(300, 90);
const pack = { hazardZones: [createHazardZone({ value: '0.5-3', geometry: createSquare(point) })] };

async function longPressAndReturn() {
  const app = await renderApp({ pack });
  await longPressMap(point);
  await app.user.press(screen.getByRole('button', { name: 'Back' }));
  await advanceTime(1_000);
}

describe('acceptance check 5: a long press inside an inundation polygon', () => {
  it('lists the inundation value in Hazard Check', async () => {
    await renderApp({ pack });

    await longPressMap(point);

    expect(screen.getByRole('heading', { name: 'Hazard Check' })).toBeOnTheScreen();
    expect(screen.getByText('0.5–3.0 m')).toBeOnTheScreen();
  });

  it('shows the banner for the point', async () => {
    await longPressAndReturn();

    expect(
      screen.getByRole('button', {
        name: 'Risks at marked point, Inundation 0.5–3.0 m',
      }),
    ).toBeOnTheScreen();
  });

  it('marks the point on the map', async () => {
    await longPressAndReturn();

    expect(getMarkers().map(({ coordinate }) => coordinate)).toContainEqual({
      latitude: point.lat,
      longitude: point.lon,
    });
  });
});
