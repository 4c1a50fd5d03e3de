import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

import { FilterableListScreen } from '../FilterableListScreen';
import { SiteRow } from './SiteRow';
import { useSites } from '../useSites';

export function SitesScreen(): ReactElement {
  const { t } = useTranslation();
  const sites = useSites();
  return (
    <FilterableListScreen
      title={t('search.sites.title')}
      subtitle={t('search.sites.count', { count: sites?.length ?? 0 })}
      entries={sites}
      getKey={(site) => site.name}
      renderRow={(site) => <SiteRow site={site} hasChevron />}
      filterLabel={t('search.sites.filter')}
      noMatchMessage={t('search.sites.noMatch')}
      emptyState={
        <EmptyState
          icon="globe-outline"
          title={t('search.sites.emptyTitle')}
          message={t('search.sites.emptyMessage')}
        />
      }
    />
  );
}
