import { screen } from '@testing-library/react-native';

import { createFacility } from '../../../test/factories';
import { createWatchPlace, NORTH_POSITION } from '../../../test/factories/watchArea';
import { renderApp, type RenderedApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/support/controls';
import type { TestPhoneOptions } from '../../../test/support/createTestPhone';
import { pressMap } from '../../../test/support/nativeMap';

async function openNewPlace(options?: TestPhoneOptions) {
  const app = await renderApp(options);
  await app.openScreen('WatchPlaceForm', {});
  await app.user.press(screen.getByRole('radio', { name: 'Home' }));
  return app;
}

async function openSavedPlace() {
  const app = await renderApp({ storedState: { watchAreas: { places: [createWatchPlace()] } } });
  await app.openScreen('WatchPlaceForm', { watchAreaId: 'place-1' });
  return app;
}

function getPlaces({ store }: RenderedApp) {
  return store.getState().watchAreas.places;
}

describe('adding a place', () => {
  it('subscribes to the mesh of a point chosen on the map', async () => {
    const app = await openNewPlace();
    await pressMap(NORTH_POSITION);

    await pressButton(app, 'Save');

    expect(app.pushFake.getTopics()).toEqual(['mesh_51385002', 'mesh_51385022']);
  });

  it.each(['Parents', 'Work', 'School'])('takes the suggested name %s', async (name) => {
    const app = await openNewPlace();

    await app.user.press(screen.getByRole('radio', { name }));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue(name);
  });

  it('takes the point from a search by address', async () => {
    const school = createFacility({
      name: '北小学校',
      address: 'みなも市山手町1-2',
      ...NORTH_POSITION,
    });
    const app = await openNewPlace({ pack: { facilities: [school] } });
    await app.user.paste(screen.getByRole('searchbox'), '山手町');
    await pressButton(app, /北小学校/);

    await pressButton(app, 'Save');

    expect(getPlaces(app)).toMatchObject([
      { label: 'Home', meshCode: '51385022', useCurrent: false },
    ]);
  });

  it('lists a site that is both a shelter and an AED location once', async () => {
    const facilities = [createFacility(), createFacility({ id: 'aed-1', type: 'aed' })];
    const app = await openNewPlace({ pack: { facilities } });

    await app.user.paste(screen.getByRole('searchbox'), '東小学校');

    expect(screen.getAllByRole('button', { name: /東小学校/ })).toHaveLength(1);
  });

  it('takes the current position without a data pack', async () => {
    const app = await openNewPlace({ isPackInstalled: false, device: { connectionType: 'none' } });
    await pressButton(app, 'Use my position');

    await pressButton(app, 'Save');

    expect(getPlaces(app)).toMatchObject([{ lat: 34.421, lon: 138.031 }]);
  });

  it('shows the hazards at the chosen point', async () => {
    await openNewPlace();

    await pressMap({ lat: 35.68, lon: 139.76 });

    expect(screen.getByRole('button', { name: /Hazards here, No data/ })).toBeOnTheScreen();
  });

  it('asks for a location before saving', async () => {
    const app = await openNewPlace();

    await pressButton(app, 'Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose the location.');
  });

  it('keeps the input and shows an error when the write fails', async () => {
    const app = await openNewPlace();
    await pressMap(NORTH_POSITION);
    app.fakes.storage.failWrites();

    await pressButton(app, 'Save');

    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Home')).toBeOnTheScreen();
  });

  it('asks before discarding the input', async () => {
    const app = await openNewPlace();

    await pressButton(app, 'Back');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });

  it('is not offered with 3 saved places', async () => {
    const places = ['a', 'b', 'c'].map((id) => createWatchPlace({ id }));
    const app = await renderApp({ storedState: { watchAreas: { places } } });

    await app.openScreen('AlertSetup');

    expect(screen.getByText('All 3 places saved')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add a place' })).toBeNull();
  });
});

describe('a saved place', () => {
  it('has no name suggestions', async () => {
    await openSavedPlace();

    expect(screen.queryAllByRole('radio')).toEqual([]);
  });

  it('is replaced by an edit', async () => {
    const app = await openSavedPlace();
    await app.user.paste(screen.getByLabelText('Name'), '祖母の家');

    await pressButton(app, 'Save');

    expect(getPlaces(await app.relaunchApp())).toEqual([createWatchPlace({ label: '祖母の家' })]);
  });

  it('closes its form after saving, without asking to discard', async () => {
    const app = await openSavedPlace();
    await app.user.paste(screen.getByLabelText('Name'), '祖母の家');

    await pressButton(app, 'Save');

    expect(app.getCurrentRoute()?.name).toBe('Map');
  });

  it('is unsubscribed after a confirmed deletion', async () => {
    const app = await openSavedPlace();
    await pressButton(app, 'Delete this place');

    await pressButton(app, 'Delete');

    expect(app.pushFake.getTopics()).toEqual(['mesh_51385002']);
  });
});
