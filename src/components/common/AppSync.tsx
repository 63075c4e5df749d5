import { useDataPackSync } from '@/hooks/dataPack/useDataPackSync';
import { useFacilityStatusSync } from '@/hooks/facilityStatuses/useFacilityStatusSync';
import { useNoticeSync } from '@/hooks/notices/useNoticeSync';
import { useDeviceSync } from '@/hooks/useDeviceSync';
import { usePositionSync } from '@/hooks/usePositionSync';
import { useWeatherSync } from '@/hooks/weather/useWeatherSync';

/** Synchronises the store with the device and the server. As a leaf, it re-renders no screen. */
export function AppSync(): null {
  useDeviceSync();
  usePositionSync();
  useDataPackSync();
  useNoticeSync();
  useFacilityStatusSync();
  useWeatherSync();
  return null;
}
