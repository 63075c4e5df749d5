import type { ReactElement } from 'react';

import { LostNoticeCallout } from './LostNoticeCallout';
import { UserDataFaultCallout } from './UserDataFaultCallout';

export function StorageFaultCallout(): ReactElement {
  return (
    <>
      <LostNoticeCallout />
      <UserDataFaultCallout />
    </>
  );
}
