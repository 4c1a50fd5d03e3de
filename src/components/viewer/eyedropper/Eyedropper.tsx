import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCopyText } from '@/components/details/useCopyText';
import { Button } from '@/components/ui/Button';
import { FloatingBar } from '@/components/ui/FloatingBar';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getColorName } from '@/images/colorNames';
import { convertHexToLab } from '@/images/lab';
import { createStylesHook, layout, radius, spacing } from '@/theme';

import { BOTTOM_BAR_SIZE } from '../ActionBar';
import { ChromeFrame, type ChromeFrameProps } from '../ChromeFrame';
import { getCenter } from '../geometry';
import { TopBar } from '../TopBar';
import { Magnifier } from './Magnifier';
import { useSample } from './useSample';

interface EyedropperProps {
  assetRef: string;
  frame: ChromeFrameProps;
  onCancel: () => void;
  onPick: (hex: string) => void;
}

/** The viewer's controls while the user samples a color. The stage's gestures move the point. */
export function Eyedropper({ assetRef, frame, onCancel, onPick }: EyedropperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const copyText = useCopyText();
  const { values, image } = frame;
  useLayoutEffect(() => values.samplePoint.set(getCenter(values.bounds.get())), [values]);

  const sample = useSample(values, image, assetRef);
  const hex = sample.state === 'ready' ? sample.hex : null;
  const topBar = (
    <TopBar
      title={t('viewer.eyedropper.title')}
      subtitle={
        <Text variant="label" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {t('viewer.eyedropper.hint')}
        </Text>
      }
      leading={<IconButton icon="close" label={t('common.cancel')} onPress={onCancel} />}
    />
  );

  return (
    <>
      <Magnifier values={values} image={image} sample={sample} />
      <ChromeFrame {...frame} topBar={topBar}>
        <FloatingBar style={styles.bar}>
          {hex === null ? (
            <Text role="status" variant="label" color="textMuted" style={styles.status}>
              {t(`viewer.eyedropper.${sample.state === 'ready' ? 'transparent' : sample.state}`)}
            </Text>
          ) : (
            <Touchable
              aria-label={t('viewer.eyedropper.copy', {
                name: getColorName(convertHexToLab(hex)),
                hex: hex.toUpperCase(),
              })}
              onPress={() => {
                const text = hex.toUpperCase();
                void copyText(text, t('details.hexCopied', { hex: text }));
              }}
              style={styles.value}
            >
              <View style={[styles.swatch, { backgroundColor: hex }]} />
              <Text
                testID="sampled-color"
                variant="mono"
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.hex}
              >
                {hex.toUpperCase()}
              </Text>
            </Touchable>
          )}
          <Button
            size="compact"
            label={t('viewer.eyedropper.search')}
            disabled={hex === null}
            onPress={() => hex !== null && onPick(hex)}
          />
        </FloatingBar>
      </ChromeFrame>
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: { ...BOTTOM_BAR_SIZE, gap: spacing.xs, paddingHorizontal: spacing.sm },
  status: { flex: 1, paddingLeft: spacing.sm },
  value: {
    flex: 1,
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
    borderRadius: radius.button,
  },
  hex: { flexShrink: 1 },
  swatch: {
    width: 32,
    height: 32,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.borderStrong,
  },
}));
