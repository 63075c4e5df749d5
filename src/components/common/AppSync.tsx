import { useDataPackSync } from '@/hooks/dataPack/useDataPackSync';
import { useFacilityStatusSync } from '@/hooks/facilityStatuses/useFacilityStatusSync';
import { useNoticeSync } from '@/hooks/notices/useNoticeSync';
import { useDeviceSync } from '@/hooks/useDeviceSync';
import { usePositionSync } from '@/hooks/usePositionSync';
import { useWeatherSync } from '@/hooks/weather/useWeatherSync';

/** Keeps the store in step with the device and the city. It is a leaf, so it re-renders no screen. */
export function AppSync(): null {
  useDeviceSync();
  usePositionSync();
  useDataPackSync();
  useNoticeSync();
  useFacilityStatusSync();
  useWeatherSync();
  return null;
}
