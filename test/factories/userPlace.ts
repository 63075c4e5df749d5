import type { UserPlace } from '@/types/notices';

import { TEST_POSITION } from './geo';

export const CURRENT_PLACE: UserPlace = { ...TEST_POSITION, label: '', useCurrent: true };
