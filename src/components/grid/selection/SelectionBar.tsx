import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import { Text } from '@/components/ui/Text';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { useBackButton } from '@/navigation/useBackButton';
import { useReadOnlyReason } from '@/stores/sessionStore';
import { layout, usePalette } from '@/theme';

import { BottomBar } from '../BottomBar';
import type { TileWindow } from '../paging/readWindow';
import { useIsBarCompact } from '../useIsBarCompact';
import type { Selection } from './selection';
import { useBulkActions } from './useBulkActions';
import { useSelectAll } from './useSelectAll';

interface SelectionBarProps {
  selection: Selection;
  window: TileWindow;
}

export function SelectionBar({ selection, window }: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isActive, ids } = useStore(selection);
  const { actions, removeAction, isBusy, sheets } = useBulkActions(selection, window);
  const selectAll = useSelectAll(selection, window.query, window.resultCount);
  const menu = useDisclosure();
  const isReadOnly = useReadOnlyReason() !== null;
  const isFocused = useIsFocused();
  useBackButton(isActive && isFocused, selection.end);
  // In Search, the keyboard would cover the bar.
  useEffect(() => {
    if (isActive) Keyboard.dismiss();
  }, [isActive]);

  // In a compact bar, Tag moves into the menu and the count loses its word.
  const isCompact = useIsBarCompact();
  const { move, add, favorite, tag } = actions;
  const buttons = [move, favorite, ...(isCompact ? [] : [tag]), actions.delete];
  const menuActions = [...(isCompact ? [tag] : []), add, ...(removeAction ? [removeAction] : [])];
  const menuItems: MenuItem[] = [
    { ...selectAll, icon: 'checkmark-done' },
    ...(ids.size > 0 ? menuActions : []),
  ];
  const title =
    ids.size > 0 ? t('grid.selection.count', { count: ids.size }) : t('grid.selection.none');

  return (
    <>
      {isActive && (
        <BottomBar aria-label={t('grid.selection.toolbar')} aria-busy={isBusy}>
          {isBusy ? (
            <ActivityIndicator aria-hidden color={palette.accent} style={styles.spinner} />
          ) : (
            <IconButton icon="close" label={t('grid.selection.end')} onPress={selection.end} />
          )}
          <Text
            variant="bodyStrong"
            aria-live="polite"
            aria-label={isCompact ? title : undefined}
            numberOfLines={2}
            style={styles.count}
          >
            {isCompact ? t('common.number', { value: ids.size }) : title}
          </Text>
          {buttons.map(({ icon, label, onPress }) => (
            <IconButton
              key={label}
              icon={icon}
              label={label}
              color={isReadOnly ? 'textSubtle' : 'text'}
              disabled={ids.size === 0 || isBusy}
              onPress={onPress}
            />
          ))}
          <IconButton
            icon="ellipsis-horizontal"
            label={t('grid.selection.more')}
            disabled={isBusy}
            onPress={menu.open}
          />
        </BottomBar>
      )}
      <MenuSheet {...menu.control} title={title} items={menuItems} />
      {sheets}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: layout.touchTarget },
  count: { flex: 1 },
});
