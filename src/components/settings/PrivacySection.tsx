import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { clearDiagnostics } from '@/stores/diagnosticsStore';
import { setPreferences, usePreferencesStore } from '@/stores/preferencesStore';

function setDiagnosticsEnabled(isDiagnosticsEnabled: boolean): void {
  setPreferences({ isDiagnosticsEnabled });
  if (!isDiagnosticsEnabled) clearDiagnostics();
}

export function PrivacySection(): ReactElement {
  const { t } = useTranslation();
  const isEnabled = usePreferencesStore((state) => state.isDiagnosticsEnabled);
  return (
    <Section title={t('settings.privacy.title')} footer={t('settings.privacy.footer')}>
      <Card>
        <SwitchRow
          icon="pulse"
          label={t('settings.privacy.diagnostics')}
          isOn={isEnabled}
          onChange={setDiagnosticsEnabled}
        />
        {isEnabled && (
          <Row
            hasChevron
            icon="reader-outline"
            label={t('settings.diagnostics.title')}
            onPress={() => router.push('/settings/diagnostics')}
          />
        )}
      </Card>
    </Section>
  );
}
