import type { ServerContext } from '../src/context.js';
import { listFacilities } from '../src/facilities/facilities.repository.js';
import type { OpenStatus } from '../src/facilities/facilities.schemas.js';
import { publishFacilityStatuses } from '../src/facility-status/facilityStatus.service.js';
import { getDistanceM } from '../src/geo/distance.js';
import type { Coordinate } from '../src/geo/geo.schemas.js';
import { CLI_PUBLISHER } from '../src/publisher-tokens/publisher.js';

/** Assigns `statuses` to the sites nearest to `center`, nearest first. */
export async function publishNearestStatuses(
  context: ServerContext,
  center: Coordinate,
  statuses: OpenStatus[],
): Promise<void> {
  const sites = (await listFacilities(context.database))
    .filter(({ type, isRestricted }) => type !== 'aed' && !isRestricted)
    .sort((first, second) => getDistanceM(center, first) - getDistanceM(center, second));
  // A site that is both a shelter and an emergency site has two records with one name.
  const siteByName = new Map(sites.map((site) => [site.name, site]));

  for (const [index, site] of [...siteByName.values()].entries()) {
    const openStatus = statuses[index];
    if (openStatus) {
      await publishFacilityStatuses(context, [{ facilityId: site.id, openStatus }], {
        publisher: CLI_PUBLISHER,
      });
    }
  }
}
