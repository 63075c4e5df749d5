import { screen } from '@testing-library/react-native';

import { lightTheme } from '@/theme';

import { createHazardZone, createPoint, TEST_POSITION } from '../../../test/factories';
import { launchApp, renderApp } from '../../../test/renderApp';
import { createTestPhone } from '../../../test/support/createTestPhone';

const floodZone = createHazardZone();
const intensityZone = createHazardZone({ layerId: 'seismic_intensity', value: '6+' });

const getBanner = () => screen.getByRole('button', { name: /^Risks/ });

it('names the zones at the current position, worst first', async () => {
  await renderApp({ pack: { hazardZones: [intensityZone, floodZone] } });

  expect(getBanner()).toHaveAccessibleName(
    'Risks where you are, Inundation 0.5–3.0 m · Seismic intensity 6 upper',
  );
});

it.each([
  ['inundation', 'cautionTint', floodZone],
  ['intensity alone', 'surface', intensityZone],
])('gives %s the %s background', async (_description, colorToken, zone) => {
  await renderApp({ pack: { hazardZones: [zone] } });

  expect(getBanner()).toHaveStyle({ backgroundColor: lightTheme.colors[colorToken] });
});

it('counts the zones that it has no room to name', async () => {
  const liquefactionZone = createHazardZone({ layerId: 'liquefaction', value: 'low' });

  await renderApp({ pack: { hazardZones: [intensityZone, floodZone, liquefactionZone] } });

  expect(getBanner()).toHaveTextContent(/\+1 more/);
});

it('follows a 10 m move into a zone', async () => {
  const app = await renderApp({
    pack: { hazardZones: [floodZone] },
    device: { position: createPoint(105) },
  });

  await app.updateDevice({ position: createPoint(95) });

  expect(getBanner()).toHaveAccessibleName(/Inundation 0.5–3.0 m/);
});

it('says that it describes the city hall when location is denied', async () => {
  await renderApp({ device: { permissions: { location: 'denied' } } });

  expect(getBanner()).toHaveAccessibleName('Risks at city hall, Outside the mapped zones');
});

it('says that it describes the last known position when the fix is stale', async () => {
  await renderApp({ device: { fixAgeMs: 600_000 } });

  expect(getBanner()).toHaveAccessibleName('Risks at last position, Outside the mapped zones');
});

it('shows an error for an unreadable tile', async () => {
  const phone = await createTestPhone();
  phone.fakes.files.failReads(/\.mvt$/);

  await launchApp(phone);

  expect(getBanner()).toHaveAccessibleName(/Hazard data cannot be read/);
});

it('opens Hazard Check for its point', async () => {
  const app = await renderApp();

  await app.user.press(getBanner());

  expect(app.getCurrentRoute()).toMatchObject({
    name: 'HazardCheck',
    params: { point: TEST_POSITION },
  });
});
