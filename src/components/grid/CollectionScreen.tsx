import { useRoute } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useBoard } from '@/components/boards/useBoard';
import { useBoardMenu } from '@/components/boards/useBoardMenu';
import { SyncBadge } from '@/components/status/SyncBadge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { IconButton } from '@/components/ui/IconButton';
import { LargeTitle } from '@/components/ui/LargeTitle';
import {
  createCaptureQuery,
  getCollectionBoardId,
  getCollectionSiteDomain,
  type BuiltInCollection,
  type CaptureQuery,
  type Collection,
} from '@/library/collections';
import { goBack } from '@/navigation/routes';
import { useSidebar } from '@/navigation/useSidebar';
import { useWindowLayout } from '@/navigation/useWindowLayout';
import { spacing } from '@/theme';

import { BottomBar } from './BottomBar';
import { CaptureGrid } from './CaptureGrid';
import { CollectionActions } from './CollectionActions';
import { CollectionEmptyState } from './CollectionEmptyState';
import { HeaderSyncBadge } from './HeaderSyncBadge';
import { createSelection } from './selection/selection';
import { useSelectAll } from './selection/useSelectAll';
import { SortButton } from './SortButton';
import { TabletHeader } from './TabletHeader';
import { useCaptureCount } from './useCaptureCount';
import { useColumns } from './useColumns';
import { useMeasuredSize } from './useMeasuredSize';

interface CollectionScreenProps {
  collection: Collection;
  /** A further control for the header, such as the switch to a board's canvas. */
  headerAction?: ReactNode;
}

export function CollectionScreen({
  collection,
  headerAction,
}: CollectionScreenProps): ReactElement {
  const { t } = useTranslation();
  const { isTabletLayout, navigationKind } = useWindowLayout();
  // In landscape, the header has the width for the actions and the tiles need the height.
  const hasContextBar = navigationKind === 'tabs';
  const sidebar = useSidebar();
  const isRoot = useRoute().name === 'index';
  const [{ width }, handleLayout] = useMeasuredSize();
  const columns = useColumns(width);
  const scrollOffset = useSharedValue(0);

  const [order, setOrder] = useState<CaptureQuery['order']>('newest');
  const query = createCaptureQuery({ collection, order });
  const count = useCaptureCount(query);
  const [selection] = useState(createSelection);
  const isSelecting = useStore(selection, (state) => state.isActive);
  const selectAll = useSelectAll(selection, query, count ?? 0);

  const boardId = getCollectionBoardId(collection);
  const boardMenu = useBoardMenu({ onDeleted: goBack });
  const board = useBoard(boardId);

  const onBack = sidebar.isVisible || isRoot ? undefined : goBack;
  if (board === null) return <MissingBoard onBack={onBack} />;

  const title =
    boardId !== null
      ? (board?.name ?? '')
      : (getCollectionSiteDomain(collection) ??
        t(`common.collections.${collection as BuiltInCollection}`));
  // A space keeps the line's height while the count loads.
  const subtitle = count === undefined ? ' ' : t('common.captureCount', { count });
  const variant = isTabletLayout ? 'raised' : 'plain';
  const actions = (
    <CollectionActions
      collection={collection}
      columns={columns}
      selection={selection}
      isEmpty={count === 0}
      variant={variant}
    />
  );
  const headerActions = isSelecting ? (
    <Button variant="plain" size="compact" {...selectAll} />
  ) : (
    <>
      {headerAction}
      {!hasContextBar && actions}
      <SortButton order={order} onChange={setOrder} variant={variant} />
      {board && (
        <IconButton
          variant={variant}
          icon="ellipsis-horizontal"
          label={t('grid.boardOptions')}
          onPress={() => boardMenu.openMenu(board)}
        />
      )}
    </>
  );

  return (
    <View style={styles.screen} onLayout={handleLayout}>
      {isTabletLayout ? (
        <TabletHeader title={title} subtitle={subtitle} onBack={onBack}>
          {!sidebar.isVisible && <SyncBadge />}
          {headerActions}
        </TabletHeader>
      ) : (
        <HeaderBar title={title} scrollOffset={scrollOffset} onBack={onBack}>
          <HeaderSyncBadge scrollOffset={scrollOffset} />
          <View style={styles.headerActions}>{headerActions}</View>
        </HeaderBar>
      )}
      <CaptureGrid
        query={query}
        header={isTabletLayout ? null : <LargeTitle title={title} subtitle={subtitle} />}
        emptyState={<CollectionEmptyState collection={collection} />}
        scrollOffset={scrollOffset}
        selection={selection}
      />
      {hasContextBar && !isSelecting && (
        <BottomBar aria-label={t('grid.toolbar')} style={styles.contextBar}>
          {actions}
        </BottomBar>
      )}
      {boardMenu.sheets}
    </View>
  );
}

function MissingBoard({ onBack }: { onBack?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.screen}>
      <HeaderBar title={t('grid.missingBoard.header')} onBack={onBack} />
      <EmptyState
        icon="albums-outline"
        title={t('grid.missingBoard.title')}
        message={t('grid.missingBoard.message')}
      >
        <Button label={t('grid.missingBoard.action')} onPress={goBack} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  headerActions: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  contextBar: { width: 'auto', gap: spacing.xs },
});
