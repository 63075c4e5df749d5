import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createEvacuationOrder } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';

describe('the Map in a short window', () => {
  const defaultWindow = Dimensions.get('window');
  beforeEach(() => Dimensions.set({ window: { ...defaultWindow, fontScale: 2 } }));
  afterEach(() => act(() => Dimensions.set({ window: defaultWindow })));

  it('shows the hazard banner without an alert', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: /^Risks where you are/ })).toBeOnTheScreen();
  });

  it('replaces the hazard banner with an alert', async () => {
    await renderApp({ backend: { notices: [createEvacuationOrder()] } });

    expect(screen.queryByRole('button', { name: /^Risks where you are/ })).toBeNull();
  });

  it('states the hazard in the advice card', async () => {
    await renderApp({ backend: { notices: [createEvacuationOrder()] } });

    expect(screen.getByText(/^Risk here/)).toBeOnTheScreen();
  });

  it('shows the romanised name of the destination in the advice card', async () => {
    await renderApp({ backend: { notices: [createEvacuationOrder()] } });

    expect(screen.getByRole('button', { name: /^Where to go/ })).toHaveTextContent(
      /Higashi Shogakko/,
    );
  });

  it('keeps the hazard banner under an alert when there is no position', async () => {
    await renderApp({
      backend: { notices: [createEvacuationOrder()] },
      device: { permissions: { location: 'denied' } },
    });

    expect(screen.getByRole('button', { name: /^Risks at city hall/ })).toBeOnTheScreen();
  });

  it('offers the AR view beside the favourites', async () => {
    const app = await renderApp();

    await app.user.press(screen.getByRole('button', { name: 'Favourites' }));

    expect(screen.getByRole('button', { name: 'AR view' })).toBeOnTheScreen();
  });

  it('offers the AR view', async () => {
    const app = await renderApp();

    await app.user.press(screen.getByRole('button', { name: 'AR view' }));

    expect(app.getCurrentRoute()?.name).toBe('Ar');
  });

  it('puts the AED chip second with large text', async () => {
    await renderApp();

    expect(screen.getAllByRole('checkbox')[1]).toHaveAccessibleName('AED');
  });

  it('says that tsunami zones are not mapped', async () => {
    await renderApp({
      backend: { notices: [createEvacuationOrder({ hazardTypes: ['tsunami'] })] },
    });

    expect(screen.getByText('This app has no tsunami zone data')).toBeOnTheScreen();
  });
});
