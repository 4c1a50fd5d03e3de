import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { HomeSectionProps } from '@/components/home/homeSection';
import { Rail } from '@/components/ui/Rail';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/theme';

import { SavedSearchChip } from './saved/SavedSearchChip';
import { SavedSearchRow } from './saved/SavedSearchRow';
import { useActiveSavedSearch, useSavedSearches } from './useSavedSearches';
import { useSavedSearchMenu } from './saved/useSavedSearchMenu';

const MAX_SHOWN_SEARCH_COUNT = 8;

export function SavedSearchesSection({ variant }: HomeSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const searches = useSavedSearches();
  const activeSearch = useActiveSavedSearch();
  const isSearchShown = usePathname() === '/search';
  const { openMenu, sheets } = useSavedSearchMenu();
  if (!searches?.length) return sheets;

  const isSidebar = variant === 'sidebar';
  const shownSearches = searches.slice(0, MAX_SHOWN_SEARCH_COUNT);
  const isTruncated = searches.length > shownSearches.length;
  const action = {
    label: t(isTruncated ? 'search.showAll' : 'search.saved.edit'),
    accessibilityLabel: t(isTruncated ? 'search.saved.showAllLabel' : 'search.saved.editLabel'),
    onPress: () => router.navigate('/saved-searches'),
  };

  return (
    <Section
      title={t('search.saved.title')}
      titleInset={isSidebar ? spacing.sm : 0}
      action={action}
    >
      {isSidebar ? (
        shownSearches.map((search) => (
          <SavedSearchRow
            key={search.id}
            search={search}
            variant="plain"
            isSelected={isSearchShown && search.id === activeSearch?.id}
            onLongPress={() => openMenu(search)}
          />
        ))
      ) : (
        <Rail>
          {shownSearches.map((search) => (
            <SavedSearchChip key={search.id} search={search} onLongPress={() => openMenu(search)} />
          ))}
        </Rail>
      )}
      {sheets}
    </Section>
  );
}
