import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useAssetUri } from '@/components/images/useAssetUri';
import { useHasLasted } from '@/components/status/useHasLasted';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createStylesHook, radius, spacing, usePalette } from '@/theme';

import { useLoadFailureCause } from './useLoadFailureCause';

/** An image that arrives sooner needs no explanation. */
const LOADING_NOTICE_DELAY_MS = 900;

/** Says why the rendition `imageRef` is not on screen, and renders nothing once it is. */
export function ImageStatus({ imageRef }: { imageRef: string }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { state } = useAssetUri(imageRef);
  const cause = useLoadFailureCause();
  const isSlow = useHasLasted(state === 'loading', LOADING_NOTICE_DELAY_MS);
  if (state !== 'unavailable' && !isSlow) return null;

  return (
    <View role="status" aria-live="polite" pointerEvents="none" style={styles.pill}>
      {isSlow ? (
        <ActivityIndicator aria-hidden color={palette.textMuted} />
      ) : (
        <Icon name="cloud-offline-outline" size={18} />
      )}
      <Text variant="label" style={styles.message}>
        {t(`viewer.imageStatus.${isSlow ? 'loading' : cause}`)}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.sheet,
    backgroundColor: palette.surfaceRaised,
  },
  message: { flexShrink: 1 },
}));
