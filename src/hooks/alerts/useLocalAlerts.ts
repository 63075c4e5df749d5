import { useMemo } from 'react';

import { findLocalAlerts } from '@/domain/alerts/localAlerts';
import { useStoreSelector } from '@/redux/hooks';
import { selectActiveNotices } from '@/redux/selectors/noticeSelectors';
import type { LocalAlert } from '@/types/alerts';

import { useCoverageInputs } from './useCoverageInputs';

/** Most urgent first. */
export function useLocalAlerts(nowMs: number): LocalAlert[] {
  const activeNotices = useStoreSelector((state) => selectActiveNotices(state, nowMs));
  const inputs = useCoverageInputs();
  return useMemo(() => findLocalAlerts(activeNotices, inputs), [activeNotices, inputs]);
}
