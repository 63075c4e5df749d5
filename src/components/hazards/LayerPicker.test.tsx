import Slider from '@react-native-community/slider';
import { fireEvent, screen } from '@testing-library/react-native';

import { createManifestLayer } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import type { TestPhoneOptions } from '../../../test/support/createTestPhone';
import { getTileLayers } from '../../../test/support/nativeMap';

async function openLayerPicker(options?: TestPhoneOptions) {
  const app = await renderApp(options);
  await app.user.press(screen.getByRole('button', { name: 'Hazard layers' }));
  return app;
}

const getOverlays = () => getTileLayers().slice(1);
const getOverlayIds = () =>
  getOverlays().map(({ urlTemplate }) => /tiles\/(\w+)/.exec(urlTemplate)[1]);

it('draws inundation and both sediment layers by default', async () => {
  await renderApp();

  expect(getOverlayIds()).toEqual(['inundation', 'sediment_warning', 'sediment_special']);
});

it('keeps the chosen layers after a relaunch', async () => {
  const app = await openLayerPicker();
  await app.user.press(screen.getByRole('switch', { name: 'Inundation depth' }));
  await app.user.press(screen.getByRole('switch', { name: 'Liquefaction risk' }));

  await app.relaunchApp();

  expect(getOverlayIds()).toEqual(['liquefaction', 'sediment_warning', 'sediment_special']);
});

it('has a legend for each layer', async () => {
  await openLayerPicker();

  expect(screen.getAllByRole('img', { name: /^Legend: / })).toHaveLength(6);
});

it('says which layers the city does not publish', async () => {
  await openLayerPicker({ pack: { manifest: { layers: [createManifestLayer('inundation')] } } });

  expect(screen.getAllByText('Not published by the city.')).toHaveLength(5);
});

it.each([
  ['valueChange', 0.5],
  ['slidingComplete', 0.25],
])(
  'after the slider’s %s event at 25, draws the layers with opacity %d',
  async (eventName, expected) => {
    await openLayerPicker();

    fireEvent(screen.UNSAFE_getByType(Slider), eventName, 25);

    expect(getOverlays()[0].opacity).toBe(expected);
  },
);

it('stops the opacity button at 100', async () => {
  const app = await openLayerPicker({ storedState: { hazardLayers: { opacityPercent: 95 } } });

  await app.user.press(screen.getByRole('button', { name: 'Stronger colours' }));

  expect(screen.getByText('100%')).toBeOnTheScreen();
});

it('closes on Android’s back button', async () => {
  await openLayerPicker();

  fireEvent(screen.getByRole('heading', { name: 'Hazard maps' }), 'requestClose');

  expect(screen.queryByRole('heading', { name: 'Hazard maps' })).toBeNull();
});

it('does not cover a screen that opens above the Map', async () => {
  const app = await openLayerPicker();

  await app.openScreen('FacilityDetail', { facilityId: 'shelter-1' });

  expect(screen.queryByText('Hazard maps', { includeHiddenElements: true })).toBeNull();
});
