import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SavedSearchesSection } from '@/components/search/SavedSearchesSection';
import { SitesSection } from '@/components/search/SitesSection';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useReadOnlyReason } from '@/stores/sessionStore';
import { spacing } from '@/theme';

import { BoardsSection } from './BoardsSection';
import { CollectionRows } from './CollectionRows';
import type { HomeSectionProps } from './homeSection';

export function HomeSections(props: HomeSectionProps): ReactElement {
  const isReadOnly = useReadOnlyReason() !== null;
  return (
    <>
      <CollectionRows {...props} />
      <BoardsSection {...props} />
      <SavedSearchesSection {...props} />
      <SitesSection {...props} />
      {!isReadOnly && <RecentlyDeletedRow {...props} />}
    </>
  );
}

function RecentlyDeletedRow({ variant }: HomeSectionProps): ReactElement {
  const { t } = useTranslation();
  const isActive = usePathname() === '/deleted';
  const rowProps = {
    icon: 'trash',
    label: t('home.recentlyDeleted'),
    onPress: () => router.navigate('/deleted'),
  } as const;
  return (
    <View style={styles.lastRow}>
      {variant === 'home' ? (
        <Card>
          <Row hasChevron {...rowProps} />
        </Card>
      ) : (
        <Row variant="plain" isSelected={isActive} {...rowProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lastRow: { marginTop: spacing.xl },
});
