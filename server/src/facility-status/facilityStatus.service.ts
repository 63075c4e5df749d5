import type { ServerContext } from '../context.js';
import type { Transaction } from '../db/database.js';
import { findFacility, listFacilitiesAround } from '../facilities/facilities.repository.js';
import type { Facility } from '../facilities/facilities.schemas.js';
import { isSameSite } from '../facilities/facilityIdentity.js';
import { ApiError } from '../http/errors.js';
import { runNoticeTransaction, type PublishOptions } from '../notices/noticeTransaction.js';
import { saveFacilityStatus } from './facilityStatus.repository.js';
import type { FacilityStatus, FacilityStatusChange } from './facilityStatus.schemas.js';

export interface PublishedStatus {
  facility: Facility;
  status: FacilityStatus;
}

/** Exceeds the radius of a site everywhere in Japan. */
const SITE_SEARCH_MARGIN_DEGREES = 0.002;

/** A school that is both a shelter and an emergency site has two records and one entrance. */
async function listSiteRecords(transaction: Transaction, facilityId: string): Promise<Facility[]> {
  const facility = await findFacility(transaction, facilityId);
  if (!facility) {
    throw new ApiError(404, 'not_found', `Facility "${facilityId}" does not exist`);
  }
  if (facility.type === 'aed') return [facility];

  const counterpartType = facility.type === 'shelter' ? 'emergency_shelter' : 'shelter';
  const neighbours = await listFacilitiesAround(transaction, facility, SITE_SEARCH_MARGIN_DEGREES);
  return [
    facility,
    ...neighbours.filter((other) => other.type === counterpartType && isSameSite(facility, other)),
  ];
}

/** Applies all of `changes` or none, and returns every record that they affect. */
export function publishFacilityStatuses(
  context: ServerContext,
  changes: FacilityStatusChange[],
  options: PublishOptions,
): Promise<PublishedStatus[]> {
  return runNoticeTransaction(context, options, async ({ transaction }) => {
    const updatedAt = context.getNow();
    const publisherTokenId = options.publisher.tokenId;
    const publishedById = new Map<string, PublishedStatus>();

    for (const change of changes) {
      for (const facility of await listSiteRecords(transaction, change.facilityId)) {
        const status = {
          facilityId: facility.id,
          openStatus: change.openStatus,
          updatedAt: updatedAt.toISOString(),
        };
        const earlierStatus = publishedById.get(facility.id)?.status.openStatus;
        if (earlierStatus && earlierStatus !== status.openStatus) {
          throw new ApiError(
            422,
            'conflicting_statuses',
            `Site "${facility.name}" is given both openStatus "${earlierStatus}" and "${status.openStatus}"`,
          );
        }
        await saveFacilityStatus(transaction, { ...status, updatedAt, publisherTokenId });
        publishedById.set(facility.id, { facility, status });
      }
    }
    return [...publishedById.values()];
  });
}
