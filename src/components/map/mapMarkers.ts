import type { TFunction } from 'i18next';

import {
  CLUSTER_COUNT_STEPS,
  MARKER_SIZE,
  SITE_COUNT_STEPS,
  TARGET_MARKER_SIZE,
} from '@/constants/markers';
import type { FacilityGroup } from '@/domain/map/clustering';
import { getTranslator } from '@/i18n';
import { formatStatusTime } from '@/i18n/facilityFormat';
import type { FacilityStatusesById } from '@/redux/selectors/facilityStatusSelectors';
import {
  CLUSTER_MARKER_ASSETS,
  FACILITY_MARKER_ASSETS,
  POINT_MARKER_ASSETS,
  SITE_COUNT_MARKER_ASSETS,
} from '@/theme/markerAssets';
import type { Coordinate, Facility } from '@/types/api';
import type { Language } from '@/types/device';
import type { MapMarker } from '@/types/map';

/** A point lies under the pins, so that it never takes a tap from one. */
const Z_INDEXES = { point: 1, pin: 2, siteCount: 3, target: 4 };

function floorToStep<Step extends number>(count: number, steps: readonly Step[]): Step {
  return steps.reduce((reachedStep, step) => (step <= count ? step : reachedStep));
}

export function createPointMarker(
  kind: keyof typeof POINT_MARKER_ASSETS,
  { lat, lon }: Coordinate,
  t: TFunction,
): MapMarker {
  return {
    id: kind,
    coordinate: { lat, lon },
    image: POINT_MARKER_ASSETS[kind],
    size: MARKER_SIZE,
    zIndex: Z_INDEXES.point,
    accessibilityLabel: t(`map.markers.${kind}`),
  };
}

export function createTargetMarker({ lat, lon, type, name }: Facility): MapMarker {
  return {
    id: 'target',
    coordinate: { lat, lon },
    image: FACILITY_MARKER_ASSETS[type].target,
    size: TARGET_MARKER_SIZE,
    zIndex: Z_INDEXES.target,
    accessibilityLabel: name,
  };
}

/** A site with several facilities is the first one's pin with a count drawn over it. */
export function createGroupMarkers(
  { kind, coordinate, facilities }: FacilityGroup,
  statuses: FacilityStatusesById,
  fetchedAt: string | null,
  language: Language,
): MapMarker[] {
  const t = getTranslator(language);
  const [{ id, type, name }] = facilities;
  const facilityCount = facilities.length;
  const placement = { coordinate, size: MARKER_SIZE, zIndex: Z_INDEXES.pin };

  if (kind === 'cluster') {
    const image = CLUSTER_MARKER_ASSETS[floorToStep(facilityCount, CLUSTER_COUNT_STEPS)];
    const accessibilityLabel = t('map.markers.cluster', { facilityCount });
    return [{ ...placement, id: `cluster:${id}`, image, accessibilityLabel }];
  }

  const status = statuses.get(id);
  const openStatus = status?.openStatus ?? 'unknown';
  const statusLabels =
    status && fetchedAt && openStatus !== 'unknown'
      ? [t(`facility.openStatuses.${openStatus}`), formatStatusTime(status, fetchedAt, language)]
      : [];
  const pin = {
    ...placement,
    id: `facility:${id}`,
    image: FACILITY_MARKER_ASSETS[type][openStatus],
    accessibilityLabel: [name, t(`facility.types.${type}`), ...statusLabels].join(', '),
  };
  if (facilityCount === 1) return [pin];

  const countBadge = {
    ...placement,
    id: `siteCount:${id}`,
    image: SITE_COUNT_MARKER_ASSETS[floorToStep(facilityCount, SITE_COUNT_STEPS)],
    zIndex: Z_INDEXES.siteCount,
    accessibilityLabel: t('map.markers.site', { name, otherCount: facilityCount - 1 }),
  };
  return [pin, countBadge];
}
