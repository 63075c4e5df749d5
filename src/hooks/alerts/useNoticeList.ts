import { useMemo, useState } from 'react';

import { useStoreDispatch, useStoreSelector } from '@/redux/hooks';
import type { RootState } from '@/redux/rootReducer';
import { selectNotices } from '@/redux/selectors/noticeSelectors';
import { selectIsOnline } from '@/redux/slices/deviceSlice';
import { refreshNotices } from '@/redux/thunks/noticeSyncThunks';
import type { NoticeCategory, PublishedNotice } from '@/types/api';

export type FeedStatus = 'loading' | 'offline' | 'failed' | 'current';

export interface NoticeList {
  /** The notices of the category, newest first. */
  notices: PublishedNotice[];
  hasStoredNotices: boolean;
  feedStatus: FeedStatus;
  isRefreshing: boolean;
  refreshList: () => void;
}

function selectFeedStatus(state: RootState): FeedStatus {
  const { isLoaded, fetchResult } = state.notices;
  if (isLoaded && !selectIsOnline(state)) return 'offline';
  if (fetchResult === 'none') return 'loading';
  return fetchResult === 'failed' ? 'failed' : 'current';
}

/** A null `category` lists every notice. */
export function useNoticeList(category: NoticeCategory | null): NoticeList {
  const dispatch = useStoreDispatch();
  const allNotices = useStoreSelector(selectNotices);
  const feedStatus = useStoreSelector(selectFeedStatus);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const notices = useMemo(
    () => allNotices.filter((notice) => category === null || notice.category === category),
    [allNotices, category],
  );

  function refreshList(): void {
    setIsRefreshing(true);
    void dispatch(refreshNotices()).then(() => setIsRefreshing(false));
  }

  return {
    notices,
    hasStoredNotices: allNotices.length > 0,
    feedStatus,
    isRefreshing,
    refreshList,
  };
}
