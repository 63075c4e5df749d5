import type { FacilityType, OpenStatus } from '@/types/api';

import type { AppDriver } from './appDriver';

/** Serves these statuses to one app only, and relaunches it so that it fetches them. */
export async function showOpenStatuses(
  app: AppDriver,
  reports: [name: string, openStatus: OpenStatus, type?: FacilityType][],
): Promise<void> {
  const statuses = [];
  for (const [name, openStatus, type] of reports) {
    const { id } = await app.findFacility(name, type);
    statuses.push({ facilityId: id, openStatus, updatedAt: new Date().toISOString() });
  }
  await app.mockResponse('/facilities/status', { statuses });
  await app.relaunchApp();
}
