import { screen } from '@testing-library/react-native';

import { createErrorResponse, createPendingResponse } from '../../../test/backend/responses';
import { createHazardZone, createPoint, createSquare } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { advanceTime } from '../../../test/support/advanceTime';
import { pressButton } from '../../../test/support/controls';
import { renderGuidanceScreen, updateDeviceAndRefresh } from '../../../test/support/guidance';
import { getPolylines } from '../../../test/support/nativeMap';

const OFFLINE = { device: { connectionType: 'none' } };
const ROUTE_SUMMARY = '7 min, 420 m on foot';
const STRAIGHT_SUMMARY = '300 m, in a straight line';

const renderRoute = (options) => renderGuidanceScreen('Route', options);
const getSummary = () => screen.getByRole('summary');

async function renderRouteWithHandler(handleRequest) {
  const app = await renderApp();
  app.backend.overrideRoute('GET /route', handleRequest);
  await app.openScreen('Route', { facilityId: 'shelter-1' });
  return app;
}

describe('a loaded route after the network drops', () => {
  async function renderDisconnectedRoute() {
    const app = await renderRoute();
    await app.updateDevice({ connectionType: 'none' });
    return app;
  }

  it('stays', async () => {
    await renderDisconnectedRoute();
    expect(getSummary()).toHaveAccessibleName(ROUTE_SUMMARY);
  });

  it('stays selected when another kind cannot be fetched', async () => {
    const app = await renderDisconnectedRoute();
    await app.user.press(screen.getByRole('radio', { name: 'Avoid flood' }));
    expect(screen.getByRole('radio', { name: 'Shortest' })).toBeChecked();
    expect(screen.getByText('Still showing the “Shortest” route.')).toBeOnTheScreen();
  });

  it('says when the user has left it', async () => {
    const app = await renderDisconnectedRoute();
    await updateDeviceAndRefresh(app, { position: createPoint(60, 225) });
    expect(screen.getByText(/^You have left the route/)).toBeOnTheScreen();
  });

  it('survives a visit to the Compass', async () => {
    const app = await renderDisconnectedRoute();
    await app.user.press(screen.getByRole('button', { name: 'Guide by compass' }));
    await advanceTime(1_000);
    await app.user.press(screen.getByRole('button', { name: 'Route' }));
    await advanceTime(1_000);
    expect(getSummary()).toHaveAccessibleName(ROUTE_SUMMARY);
  });
});

describe('the straight-line fallback', () => {
  it('is shown offline, with the warning about the compass and rivers', async () => {
    await renderRoute(OFFLINE);
    expect(getSummary()).toHaveAccessibleName(STRAIGHT_SUMMARY);
    expect(screen.getByText(/^Follow the compass\..+may cross rivers/)).toBeOnTheScreen();
  });

  it('is announced to a screen reader', async () => {
    const app = await renderRouteWithHandler(() => createErrorResponse(404));
    expect(app.fakes.feedback.announcements).toEqual(['No walking route found']);
  });

  it('is drawn dashed', async () => {
    await renderRoute(OFFLINE);
    expect(getPolylines().filter(({ lineDashPattern }) => lineDashPattern)).toHaveLength(1);
  });

  it('names the pack’s hazard zones that it crosses', async () => {
    const hazardZones = [createHazardZone({ geometry: createSquare(createPoint(150), 60) })];
    await renderRoute({ ...OFFLINE, pack: { hazardZones } });
    expect(screen.getByText('120 m in a flood zone')).toBeOnTheScreen();
  });

  it('names the hazard zones before the reason for the failure', async () => {
    const hazardZones = [createHazardZone({ geometry: createSquare(createPoint(150), 60) })];
    await renderRoute({ ...OFFLINE, pack: { hazardZones } });
    const [firstNote] = screen.getAllByText(/flood zone$|^Follow the compass/);
    expect(firstNote).toHaveTextContent('120 m in a flood zone');
  });

  it('says that its zones are being checked until the tiles are read', async () => {
    const app = await renderApp(OFFLINE);
    app.fakes.files.delayReads(/\.mvt$/);
    await app.openScreen('Route', { facilityId: 'shelter-1' });
    expect(screen.getByText('Checking for hazard zones…')).toBeOnTheScreen();
  });

  it('says when part of it has no hazard data', async () => {
    await renderRoute({ device: { connectionType: 'none', position: createPoint(2_300) } });
    expect(screen.getByText('Part of the way could not be checked for hazards.')).toBeOnTheScreen();
  });

  it.each([
    [404, 'No walking route found'],
    [503, 'Could not get a route'],
  ])('is shown after status %d, under "%s"', async (status, expected) => {
    await renderRouteWithHandler(() => createErrorResponse(status));
    expect(getSummary()).toHaveAccessibleName(STRAIGHT_SUMMARY);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it.each([
    [4_999, 'Finding a route…'],
    [5_000, 'Could not get a route'],
  ])('after %d ms without a response says "%s"', async (delayMs, expected) => {
    await renderRouteWithHandler(createPendingResponse);
    await advanceTime(delayMs);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('repeats a failed request on Try again', async () => {
    const app = await renderRouteWithHandler(() => createErrorResponse(503));
    await pressButton(app, 'Try again');
    expect(app.backend.getRequests('GET /route')).toHaveLength(2);
  });

  it('is replaced by a route when the network returns', async () => {
    const app = await renderRoute(OFFLINE);
    await app.updateDevice({ connectionType: 'cellular' });
    expect(getSummary()).toHaveAccessibleName(ROUTE_SUMMARY);
  });
});
