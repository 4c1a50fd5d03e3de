import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { useOpenLibrary } from '@/stores/sessionStore';

import { AccountSection } from './AccountSection';
import { AppearanceSection } from './AppearanceSection';
import { PrivacySection } from './PrivacySection';
import { SampleSection } from './SampleSection';
import { SignOutButton } from './SignOutButton';
import { StorageSection } from './StorageSection';
import { SyncSection } from './SyncSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { connection } = useOpenLibrary();
  return (
    <ScrollScreen title={t('common.tabs.settings')}>
      {connection ? <AccountSection /> : <SampleSection />}
      {connection && <SyncSection />}
      <AppearanceSection />
      {connection && <StorageSection imageCache={connection.imageCache} />}
      <PrivacySection />
      <Section title={t('settings.about.title')}>
        <Card>
          <Row
            icon="information-circle"
            label={t('settings.about.version')}
            value={Constants.expoConfig?.version}
          />
          <Row
            hasChevron
            icon="document-text"
            label={t('settings.licenses.title')}
            onPress={() => router.push('/settings/licenses')}
          />
        </Card>
      </Section>
      {connection && <SignOutButton />}
    </ScrollScreen>
  );
}
