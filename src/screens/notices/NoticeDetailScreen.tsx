import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { IllustratedMessage } from '@/components/common/IllustratedMessage';
import { LoadingIndicator } from '@/components/common/LoadingIndicator';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { NoticeDetail } from '@/components/notices/NoticeDetail';
import { Button } from '@/components/ui/Button';
import { useStoreDispatch, useStoreSelector } from '@/redux/hooks';
import { selectNoticeById } from '@/redux/selectors/noticeSelectors';
import { markNoticesRead } from '@/redux/slices/noticesSlice';
import type { RootScreenProps } from '@/types/navigation';

export function NoticeDetailScreen({
  route,
  navigation,
}: RootScreenProps<'NoticeDetail'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const notice = useStoreSelector((state) => selectNoticeById(state, route.params.noticeId));
  const isLoaded = useStoreSelector((state) => state.notices.isLoaded);

  useEffect(() => {
    if (notice) dispatch(markNoticesRead([notice.id]));
  }, [dispatch, notice]);

  // The key resets the scroll offset when a link replaces the notice on this screen.
  if (notice) return <NoticeDetail key={notice.id} notice={notice} />;

  return (
    <StackScreenLayout title={t('alerts.detail.title')}>
      {isLoaded ? (
        <IllustratedMessage
          illustration="history"
          title={t('alerts.detail.missing.title')}
          message={t('alerts.detail.missing.message')}>
          <Button
            label={t('alerts.detail.missing.openList')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Notices' }, { pop: true })}
          />
        </IllustratedMessage>
      ) : (
        <LoadingIndicator />
      )}
    </StackScreenLayout>
  );
}
