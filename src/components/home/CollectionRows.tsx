import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { BUILT_IN_COLLECTIONS } from '@/library/collections';
import { getLibraryCounts } from '@/library/queries/facets';
import { openCollection } from '@/navigation/routes';
import { useLibraryQuery } from '@/stores/libraryQuery';

import { COLLECTION_ICONS } from './collectionIcons';
import { getHomeRowProps, type HomeSectionProps } from './homeSection';

export function CollectionRows(props: HomeSectionProps): ReactElement {
  const { t } = useTranslation();
  const counts = useLibraryQuery({
    key: ['libraryCounts'],
    read: getLibraryCounts,
    topics: ['capture'],
  }).data;
  const Container = props.variant === 'home' ? Card : View;
  return (
    <Container>
      {BUILT_IN_COLLECTIONS.map((collection) => (
        <Row
          key={collection}
          icon={COLLECTION_ICONS[collection]}
          label={t(`common.collections.${collection}`)}
          count={counts?.[collection]}
          onPress={() => openCollection(collection)}
          {...getHomeRowProps(props, collection)}
        />
      ))}
    </Container>
  );
}
