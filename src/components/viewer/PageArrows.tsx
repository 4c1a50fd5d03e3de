import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { imageOverlayColors, layout, radius, spacing } from '@/theme';

import type { SlotRange } from './dragRules';

interface PageArrowsProps {
  slots: SlotRange;
  onStep: (step: 1 | -1) => void;
}

/** Previous and next at the sides of a large window, for a pointer or a hand that holds the edge. */
export function PageArrows({ slots, onStep }: PageArrowsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View pointerEvents="box-none" style={styles.row}>
      {slots.min < slots.current && (
        <IconButton
          icon="chevron-back"
          label={t('viewer.previous')}
          onPress={() => onStep(-1)}
          style={styles.arrow}
        />
      )}
      {slots.max > slots.current && (
        <IconButton
          icon="chevron-forward"
          label={t('viewer.next')}
          onPress={() => onStep(1)}
          style={[styles.arrow, styles.next]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    top: '50%',
    left: spacing.md,
    right: spacing.md,
    marginTop: -layout.touchTarget,
    flexDirection: 'row',
  },
  arrow: { borderRadius: radius.pill, backgroundColor: imageOverlayColors.background },
  next: { marginLeft: 'auto' },
});
