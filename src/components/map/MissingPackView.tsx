import type { ReactElement } from 'react';

import { LoadingIndicator } from '@/components/common/LoadingIndicator';
import { DataPackDownloadPanel } from '@/components/dataPack/DataPackDownloadPanel';
import { useDataPackStatus } from '@/hooks/dataPack/useDataPackStatus';

export function MissingPackView(): ReactElement {
  return useDataPackStatus() === 'loading' ? <LoadingIndicator /> : <DataPackDownloadPanel />;
}
