import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StorageFaultCallout } from '@/components/common/StorageFaultCallout';
import { ScreenContainer } from '@/components/layout/ScreenContainer';
import { ScrollEdge } from '@/components/layout/ScrollEdge';
import { TitleRow } from '@/components/layout/TitleRow';
import { CategoryChips } from '@/components/notices/CategoryChips';
import { EmptyNoticeList } from '@/components/notices/EmptyNoticeList';
import { FeedWarning } from '@/components/notices/FeedWarning';
import { MarkAllReadButton } from '@/components/notices/MarkAllReadButton';
import { NoticeRow } from '@/components/notices/NoticeRow';
import { RefreshButton } from '@/components/notices/RefreshButton';
import { getNoticeState } from '@/domain/notices/noticeState';
import { useNoticeList } from '@/hooks/alerts/useNoticeList';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsScrolled } from '@/hooks/useIsScrolled';
import { useLanguage } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';
import { formatNoticeAge } from '@/i18n/alertText';
import { useStoreSelector } from '@/redux/hooks';
import { selectReadNoticeIds, selectSuccessorIndex } from '@/redux/selectors/noticeSelectors';
import { SCREEN_INSET, spacing } from '@/theme';
import type { NoticeCategory } from '@/types/api';

/** Anchored to the previous first row, the list would insert a new notice above the viewport. */
const NO_SCROLL_ANCHOR = { disabled: true };

export function NoticesScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useBottomTabBarHeight();
  const nowMs = useCurrentTime();
  const [category, setCategory] = useState<NoticeCategory | null>(null);
  const list = useNoticeList(category);
  const successors = useStoreSelector(selectSuccessorIndex);
  const readIds = useStoreSelector(selectReadNoticeIds);
  const [isScrolled, handleScroll] = useIsScrolled();

  const header = (
    <View style={styles.header}>
      <TitleRow
        variant="title"
        title={t('common.tabs.Notices')}
        accessory={
          <RefreshButton
            nowMs={nowMs}
            isRefreshing={list.isRefreshing}
            onPress={list.refreshList}
          />
        }
      />
      <StorageFaultCallout />
      {list.hasStoredNotices && (
        <>
          <CategoryChips selectedCategory={category} onSelect={setCategory} />
          <FeedWarning feedStatus={list.feedStatus} onRetry={list.refreshList} />
          <MarkAllReadButton
            unreadIds={list.notices.map(({ id }) => id).filter((id) => !readIds.has(id))}
          />
        </>
      )}
    </View>
  );

  return (
    <ScreenContainer>
      <View style={{ height: insets.top }} />
      <ScrollEdge isVisible={isScrolled} />
      <FlashList
        onScroll={handleScroll}
        data={list.notices}
        keyExtractor={({ id }) => id}
        renderItem={({ item: notice }) => (
          <NoticeRow
            notice={notice}
            state={getNoticeState(notice, successors, nowMs)}
            ageLabel={formatNoticeAge(notice.issuedAt, language, nowMs)}
            isUnread={!readIds.has(notice.id)}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyNoticeList list={list} onClearFilter={() => setCategory(null)} />}
        refreshControl={
          <RefreshControl
            refreshing={list.isRefreshing}
            onRefresh={list.refreshList}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        }
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        contentContainerStyle={{
          // Lets the empty state fill the viewport, where it centres itself.
          flexGrow: list.notices.length === 0 ? 1 : 0,
          paddingHorizontal: SCREEN_INSET,
          paddingBottom: tabBarHeight + spacing.xxs,
        }}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingTop: spacing.xxs, paddingBottom: spacing.xs },
});
