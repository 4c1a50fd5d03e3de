import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { guardEdit, runEdit } from '@/components/status/runEdit';
import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import { useDisclosure } from '@/components/ui/useDisclosure';
import type { SavedSearchEntry } from '@/library/queries/savedSearches';
import { openSearch } from '@/navigation/routes';
import { useOpenLibrary } from '@/stores/sessionStore';

import { SearchNameSheet } from './SearchNameSheet';

interface SavedSearchMenu {
  openMenu: (search: SavedSearchEntry) => void;
  /** Render this once. */
  sheets: ReactElement | null;
}

/** With `isSearchOpen`, the menu omits the item that opens the search to change it. */
export function useSavedSearchMenu({ isSearchOpen = false } = {}): SavedSearchMenu {
  const { t } = useTranslation();
  const { commands } = useOpenLibrary();
  const [search, setSearch] = useState<SavedSearchEntry | null>(null);
  const menu = useDisclosure();
  const renameSheet = useDisclosure();

  function openMenu(target: SavedSearchEntry): void {
    setSearch(target);
    menu.open();
  }

  if (!search) return { openMenu, sheets: null };

  const changeItem: MenuItem = {
    label: t('search.saved.change'),
    description: t('search.saved.changeDescription'),
    icon: 'options-outline',
    onPress: () => openSearch(search.captureQuery, search.id),
  };
  const items: MenuItem[] = [
    ...(isSearchOpen ? [] : [changeItem]),
    { label: t('search.saved.rename'), icon: 'pencil', onPress: guardEdit(renameSheet.open) },
    {
      label: t('search.saved.delete'),
      description: t('search.saved.deleteDescription'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () =>
        void runEdit(
          commands.deleteSavedSearch(search.id),
          t('search.saved.deleted', { name: search.name }),
        ),
    },
  ];
  const sheets = (
    <>
      <MenuSheet title={search.name} items={items} {...menu.control} />
      <SearchNameSheet
        title={t('search.saved.rename')}
        initialName={search.name}
        query={search.captureQuery}
        saveName={(name) =>
          runEdit(commands.renameSavedSearch(search.id, name), t('search.saved.renamed', { name }))
        }
        {...renameSheet.control}
      />
    </>
  );
  return { openMenu, sheets };
}
