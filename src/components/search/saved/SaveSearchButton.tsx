import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { guardEdit, runEdit } from '@/components/status/runEdit';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useDisclosure } from '@/components/ui/useDisclosure';
import type { CommandResult } from '@/library/commands/runner';
import { startSearch, useSearchStore } from '@/stores/searchStore';
import { useOpenLibrary, useReadOnlyReason } from '@/stores/sessionStore';

import { useActiveSavedSearch, useSavedSearches } from '../useSavedSearches';
import { useSearchDescriptions } from '../useSearchDescriptions';
import { SearchNameSheet } from './SearchNameSheet';
import { useSavedSearchMenu } from './useSavedSearchMenu';

const MAX_SUGGESTED_NAME_LENGTH = 60;

function suggestName(description: string): string {
  const [initial = '', ...rest] = Array.from(description).slice(0, MAX_SUGGESTED_NAME_LENGTH);
  return initial.toUpperCase() + rest.join('');
}

/** Saves or updates the current search. Once it is saved, the button opens its options. */
export function SaveSearchButton({ isIconOnly }: { isIconOnly: boolean }): ReactElement {
  const { t } = useTranslation();
  const { commands } = useOpenLibrary();
  const isReadOnly = useReadOnlyReason() !== null;
  const query = useSearchStore((state) => state.query);
  const originId = useSearchStore((state) => state.savedSearchId);
  const origin = useSavedSearches()?.find(({ id }) => id === originId);
  const activeSearch = useActiveSavedSearch();
  const { describeSearch } = useSearchDescriptions();
  const optionsMenu = useSavedSearchMenu({ isSearchOpen: true });
  const updateMenu = useDisclosure();
  const nameSheet = useDisclosure();

  async function createSearch(name: string): Promise<CommandResult | null> {
    const message = t('search.saved.created', { name });
    const result = await runEdit(commands.createSavedSearch(name, query), message);
    if (result) startSearch(query, result.id);
    return result;
  }

  function openSheet(): void {
    if (activeSearch) optionsMenu.openMenu(activeSearch);
    else guardEdit(origin ? updateMenu.open : nameSheet.open)();
  }

  const icon = activeSearch ? 'bookmark' : 'bookmark-outline';
  const label = activeSearch
    ? t('search.saved.options', { name: activeSearch.name })
    : t('search.saved.save');
  const chipVariant = isReadOnly ? 'dashed' : 'filled';

  return (
    <>
      {isIconOnly ? (
        <IconButton
          icon={icon}
          color={isReadOnly ? 'textSubtle' : 'accent'}
          label={label}
          onPress={openSheet}
        />
      ) : (
        <Chip
          variant={activeSearch ? 'selected' : chipVariant}
          icon={icon}
          label={activeSearch?.name ?? label}
          aria-label={label}
          trailingIcon={activeSearch && 'chevron-down'}
          onPress={openSheet}
        />
      )}
      {origin && (
        <MenuSheet
          title={t('search.saved.save')}
          items={[
            { label: t('search.saved.saveAsNew'), icon: 'add', onPress: nameSheet.open },
            {
              label: t('search.saved.update', { name: origin.name }),
              description: t('search.saved.updateDescription'),
              icon: 'refresh',
              onPress: () =>
                void runEdit(
                  commands.updateSavedSearch(origin.id, query),
                  t('search.saved.updated', { name: origin.name }),
                ),
            },
          ]}
          {...updateMenu.control}
        />
      )}
      <SearchNameSheet
        title={t('search.saved.save')}
        initialName={suggestName(describeSearch(query))}
        query={query}
        saveName={createSearch}
        {...nameSheet.control}
      />
      {optionsMenu.sheets}
    </>
  );
}
