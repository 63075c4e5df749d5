import type { ReactElement } from 'react';

import { useOriginNote } from '@/hooks/map/useOriginNote';

import { ListNote } from './ListNote';

export function OriginNote(): ReactElement | null {
  const note = useOriginNote();
  return note && <ListNote {...note} />;
}
