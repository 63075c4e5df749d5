import type { components } from '@/services/api/schema.generated';

type Schemas = components['schemas'];

export type Coordinate = Schemas['Coordinate'];
export type BoundingBox = Schemas['BoundingBox'];
export type AreaGeometry = Schemas['Polygon'] | Schemas['MultiPolygon'];

export type Facility = Schemas['Facility'];
export type FacilityType = Schemas['FacilityType'];
export type FacilityStatus = Schemas['FacilityStatus'];
export type OpenStatus = Schemas['OpenStatus'];

export type HazardType = Schemas['HazardType'];
export type HazardLayerId = Schemas['HazardLayerId'];
export type Fault = Schemas['Fault'];

export type DataPackVersion = Schemas['DataPackVersion'];
export type DataPackManifest = Schemas['DataPackManifest'];
export type ManifestLayer = Schemas['ManifestLayer'];
export type LegendEntry = Schemas['LegendEntry'];

/** A notice as the server sends it, without the device's `read` flag. */
export type PublishedNotice = Schemas['Notice'];
export type NoticeCategory = Schemas['NoticeCategory'];
export type NoticeLevel = Schemas['NoticeLevel'];
export type NoticePage = Schemas['NoticePage'];
export type PushStreamMessage = Schemas['PushStreamMessage'];

export type WalkingRoute = Schemas['WalkingRoute'];
export type HazardSegment = Schemas['HazardSegment'];
export type AvoidableHazardType = Extract<HazardType, 'flood' | 'sediment'>;

export type Forecast = Schemas['Forecast'];
export type ForecastHour = Schemas['ForecastHour'];
export type WeatherSymbol = Schemas['WeatherSymbol'];
