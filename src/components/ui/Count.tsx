import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from './Text';

export function Count({ value }: { value: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="mono" color="textMuted">
      {t('common.number', { value })}
    </Text>
  );
}
