import licenses from '@assets/licenses.json';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { goBack } from '@/navigation/routes';

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const [selected, setSelected] = useState(licenses[0]);
  return (
    <ScrollScreen
      title={t('settings.licenses.title')}
      subtitle={t('settings.licenses.subtitle')}
      onBack={goBack}
    >
      <Card>
        {licenses.map((entry) => (
          <Row
            key={entry.name}
            hasChevron
            label={entry.name}
            description={entry.license}
            onPress={() => {
              setSelected(entry);
              sheet.open();
            }}
          />
        ))}
      </Card>
      <Sheet title={selected?.name ?? ''} {...sheet.control}>
        <Text selectable color="textMuted">
          {selected?.text}
        </Text>
      </Sheet>
    </ScrollScreen>
  );
}
