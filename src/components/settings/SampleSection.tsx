import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useServices } from '@/stores/ServicesContext';
import { setSampleOpen } from '@/stores/sessionActions';

export function SampleSection(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <Card>
      <Row
        icon="sparkles"
        label={t('settings.sample.title')}
        description={t('settings.sample.description')}
      />
      <Row
        icon="exit-outline"
        label={t('settings.sample.exit')}
        onPress={() => void setSampleOpen(services, false)}
      />
    </Card>
  );
}
