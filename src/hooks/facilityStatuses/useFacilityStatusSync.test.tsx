import { createErrorResponse, createPendingResponse } from '../../../test/backend/responses';
import {
  createFacility,
  createFacilityStatus,
  createNotice,
  createTimestamp,
} from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { advanceTime } from '../../../test/support/advanceTime';
import { getFacilityRow } from '../../../test/support/facilityRows';
import { getMarkers } from '../../../test/support/nativeMap';

function renderWithStatus(overrides = {}) {
  return renderApp({ backend: { facilityStatuses: [createFacilityStatus(overrides)] } });
}

describe('open status', () => {
  it('shows on the row with its time', async () => {
    await renderWithStatus();

    expect(getFacilityRow('東小学校')).toHaveTextContent(/Openas of 14:05/);
  });

  it('includes the date when it was reported on an earlier day', async () => {
    await renderWithStatus({ updatedAt: createTimestamp(-24 * 60) });

    expect(getFacilityRow('東小学校')).toHaveTextContent(/as of 8 Jul 14:20/);
  });

  it('shows on the pin with its time', async () => {
    await renderWithStatus({ openStatus: 'full' });

    expect(getMarkers()[1].accessibilityLabel).toBe(
      '東小学校, Evacuation shelter, Full, as of 14:05',
    );
  });

  it('is refreshed every minute', async () => {
    const app = await renderWithStatus();
    app.backend.content.facilityStatuses = [createFacilityStatus({ openStatus: 'closed' })];

    await advanceTime(60_000);

    expect(getFacilityRow('東小学校')).toHaveTextContent(/Closed/);
  });

  it('is refreshed when a notice arrives', async () => {
    const app = await renderWithStatus({ openStatus: 'closed' });
    app.backend.content.facilityStatuses = [createFacilityStatus({ openStatus: 'open' })];

    await app.publishNotice(createNotice());

    expect(getFacilityRow('東小学校')).toHaveTextContent(/Open/);
  });

  it('stays displayed during the refresh that a notice starts', async () => {
    const app = await renderWithStatus({ openStatus: 'closed' });
    app.backend.overrideRoute('GET /facilities/status', createPendingResponse);

    await app.publishNotice(createNotice());

    expect(getFacilityRow('東小学校')).toHaveTextContent(/Closed/);
  });

  it('is not refreshed in the background', async () => {
    const app = await renderWithStatus();
    await app.updateDevice({ isForeground: false });

    await advanceTime(120_000);

    expect(app.backend.getRequests('GET /facilities/status')).toHaveLength(1);
  });

  it('is unknown offline', async () => {
    const app = await renderWithStatus();

    await app.updateDevice({ connectionType: 'none' });

    expect(getFacilityRow('東小学校')).toHaveTextContent(/Status unknown/);
  });

  it('is unknown after a failed refresh', async () => {
    const app = await renderWithStatus();
    app.backend.overrideRoute('GET /facilities/status', () => createErrorResponse(503));

    await advanceTime(60_000);

    expect(getFacilityRow('東小学校')).toHaveTextContent(/Status unknown/);
  });

  it('stays unknown after reconnecting until the server has answered', async () => {
    const app = await renderWithStatus();
    await app.updateDevice({ connectionType: 'none' });
    app.backend.overrideRoute('GET /facilities/status', createPendingResponse);

    await app.updateDevice({ connectionType: 'wifi' });

    expect(getFacilityRow('東小学校')).toHaveTextContent(/Status unknown/);
  });

  it('is never taken from the pack', async () => {
    await renderApp({ pack: { facilities: [createFacility({ openStatus: 'open' })] } });

    expect(getFacilityRow('東小学校')).toHaveTextContent(/Status unknown/);
  });

  it('stays stored across an offline restart', async () => {
    const app = await renderWithStatus({ openStatus: 'closed' });
    await app.updateDevice({ connectionType: 'none' });

    const { store } = await app.relaunchApp();

    expect(store.getState().facilityStatuses).toMatchObject({
      statuses: [{ openStatus: 'closed' }],
      fetchedAt: createTimestamp(),
      isCurrent: false,
    });
  });
});
