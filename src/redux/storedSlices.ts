import { storedDataPackSchema } from '@/validations/dataPack.schemas';
import { storedFacilityStatusesSchema } from '@/validations/facilityStatuses.schemas';
import { storedFamilySchema } from '@/validations/family.schemas';
import { storedFavouritesSchema } from '@/validations/favourites.schemas';
import { storedHazardLayersSchema } from '@/validations/hazardLayers.schemas';
import { storedNoticesSchema } from '@/validations/notices.schemas';
import { storedPushSchema } from '@/validations/push.schemas';
import { storedSafetyStatusesSchema } from '@/validations/safetyStatuses.schemas';
import { storedSettingsSchema } from '@/validations/settings.schemas';
import { storedWatchAreasSchema } from '@/validations/watchAreas.schemas';
import { storedWeatherSchema } from '@/validations/weather.schemas';

/** A schema lists the fields of its slice that are stored, and validates them on read. */
export const STORED_SLICE_SCHEMAS = {
  dataPack: storedDataPackSchema,
  facilityStatuses: storedFacilityStatusesSchema,
  family: storedFamilySchema,
  favourites: storedFavouritesSchema,
  hazardLayers: storedHazardLayersSchema,
  notices: storedNoticesSchema,
  push: storedPushSchema,
  safetyStatuses: storedSafetyStatusesSchema,
  settings: storedSettingsSchema,
  watchAreas: storedWatchAreasSchema,
  weather: storedWeatherSchema,
};

export type StoredSliceName = keyof typeof STORED_SLICE_SCHEMAS;

export const STORED_SLICE_NAMES = Object.keys(STORED_SLICE_SCHEMAS) as StoredSliceName[];

export function getStoredFieldNames(sliceName: StoredSliceName): string[] {
  return Object.keys(STORED_SLICE_SCHEMAS[sliceName].shape);
}

export function pickStoredFields(sliceName: StoredSliceName, state: object): object {
  const fieldNames = getStoredFieldNames(sliceName);
  return Object.fromEntries(Object.entries(state).filter(([name]) => fieldNames.includes(name)));
}
