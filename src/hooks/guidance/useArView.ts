import { useMemo } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import {
  findNearestFacilities,
  type MeasuredFacility,
  measureFacility,
} from '@/domain/facilities/facilityIndex';
import { type CompassPoint, getCompassPoint } from '@/domain/geo/angles';
import {
  AR_RADIUS_M,
  getViewSide,
  listSitesInView,
  type ViewSide,
} from '@/domain/guidance/arLabels';
import { type ArSite, groupFacilitiesBySite } from '@/domain/guidance/arSites';
import type { SensorWarning } from '@/domain/guidance/warnings';
import type { Coordinate, Facility } from '@/types/api';
import type { DataPack } from '@/types/dataPack';

import { useCameraHeading } from './useCameraHeading';

/** What the camera has in front of it at one heading. */
export interface ArContent {
  compassPoint: CompassPoint;
  /** Nearest first. */
  sites: ArSite[];
  target: (MeasuredFacility & { side: ViewSide }) | null;
}

interface ArView {
  /** Null until the phone is held upright. */
  content: ArContent | null;
  hasFacilitiesInRange: boolean;
  animatedHeadingDeg: SharedValue<number>;
  sensorWarning: SensorWarning | null;
}

export function useArView(
  { facilityIndex, manifest }: DataPack,
  position: Coordinate,
  targetFacility?: Facility,
): ArView {
  const targetId = targetFacility?.id;
  const sitesInRange = useMemo(() => {
    const facilities = findNearestFacilities(facilityIndex, position, {
      maxDistanceM: AR_RADIUS_M,
    });
    return groupFacilitiesBySite(facilities, targetId);
  }, [facilityIndex, position, targetId]);
  const target = targetFacility && measureFacility(position, targetFacility);

  function computeContent(headingDeg: number): ArContent {
    return {
      compassPoint: getCompassPoint(headingDeg),
      sites: listSitesInView(sitesInRange, headingDeg),
      target: target ? { ...target, side: getViewSide(headingDeg, target.bearingDeg) } : null,
    };
  }

  function getContentKey(headingDeg: number): string {
    const content = computeContent(headingDeg);
    const facilityIds = content.sites.map(({ facility }) => facility.id);
    return [content.compassPoint, content.target?.side, ...facilityIds].join();
  }

  const camera = useCameraHeading(manifest.magneticDeclinationDeg, getContentKey);
  return {
    content: camera.headingDeg === null ? null : computeContent(camera.headingDeg),
    hasFacilitiesInRange: sitesInRange.length > 0,
    animatedHeadingDeg: camera.animatedHeadingDeg,
    sensorWarning: camera.sensorWarning,
  };
}
