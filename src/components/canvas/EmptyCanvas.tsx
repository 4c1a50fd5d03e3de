import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { openCollection } from '@/navigation/routes';
import { useIsTabletDevice } from '@/navigation/useWindowLayout';

interface EmptyCanvasProps {
  isEditing: boolean;
  onStartEditing: () => void;
}

export function EmptyCanvas({ isEditing, onStartEditing }: EmptyCanvasProps): ReactElement {
  const { t } = useTranslation();
  const isTabletDevice = useIsTabletDevice();
  const variant = isEditing ? 'editing' : isTabletDevice ? 'tablet' : 'phone';
  return (
    <View style={StyleSheet.absoluteFill}>
      <EmptyState
        icon="easel-outline"
        title={t('canvas.empty.title')}
        message={t(`canvas.empty.${variant}`)}
      >
        {variant === 'tablet' && (
          <Button label={t('canvas.empty.start')} onPress={onStartEditing} />
        )}
        {variant === 'phone' && (
          <Button label={t('grid.empty.browse')} onPress={() => openCollection('all')} />
        )}
      </EmptyState>
    </View>
  );
}
