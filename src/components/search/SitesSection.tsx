import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getHomeRowProps, type HomeSectionProps } from '@/components/home/homeSection';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/theme';

import { SiteRow } from './sites/SiteRow';
import { useSites } from './useSites';

const MAX_SHOWN_SITE_COUNT = 5;

export function SitesSection(props: HomeSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const sites = useSites();
  if (!sites?.length) return null;

  const isSidebar = props.variant === 'sidebar';
  const Container = isSidebar ? View : Card;
  const showAllAction = {
    label: t('search.showAll'),
    accessibilityLabel: t('search.sites.showAllLabel'),
    onPress: () => router.navigate('/sites'),
  };

  return (
    <Section
      title={t('search.sites.title')}
      titleInset={isSidebar ? spacing.sm : 0}
      action={sites.length > MAX_SHOWN_SITE_COUNT ? showAllAction : undefined}
    >
      <Container>
        {sites.slice(0, MAX_SHOWN_SITE_COUNT).map((site) => (
          <SiteRow key={site.name} site={site} {...getHomeRowProps(props, `site:${site.name}`)} />
        ))}
      </Container>
    </Section>
  );
}
