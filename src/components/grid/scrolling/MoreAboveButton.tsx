import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { createStylesHook, radius, spacing } from '@/theme';

interface MoreAboveButtonProps {
  count: number;
  onPress: () => void;
}

/** Announces captures that arrived while the user was scrolled down, and scrolls up to them. */
export function MoreAboveButton({ count, onPress }: MoreAboveButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View pointerEvents="box-none" style={styles.host}>
      <Button
        size="compact"
        icon="arrow-up"
        label={t('grid.moreAbove', { count })}
        onPress={onPress}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  host: { position: 'absolute', top: spacing.sm, left: 0, right: 0, alignItems: 'center' },
  button: { borderRadius: radius.pill, boxShadow: palette.floatingShadow },
}));
