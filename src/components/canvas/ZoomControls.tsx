import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDebouncedCallback } from 'use-debounce';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook, layout, radius, spacing } from '@/theme';

import { animateCamera, zoomView, type CanvasView } from './canvasView';
import { Toolbar, ToolbarButton, ToolbarDivider } from './Toolbar';

const ZOOM_STEP = 1.5;
/** The label follows once the zoom rests, so that a pinch causes no render. */
const LABEL_DELAY_MS = 100;

function toPercent(scale: number): number {
  return Math.max(1, Math.round(scale * 100));
}

/** Shows the zoom, and returns to the actual size when pressed. */
export function ZoomLabel({ view }: { view: CanvasView }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scale } = view;
  const [percent, setPercent] = useState(toPercent(view.fit.scale));
  const setPercentLater = useDebouncedCallback(setPercent, LABEL_DELAY_MS);
  const reportScale = (value: number): void => void setPercentLater(toPercent(value));
  useAnimatedReaction(
    () => {
      'worklet';
      return scale.get();
    },
    (value, previousValue) => {
      'worklet';
      if (value !== previousValue) scheduleOnRN(reportScale, value);
    },
  );

  return (
    <Touchable
      aria-label={t('canvas.zoom.actualSize', { percent })}
      onPress={() => zoomView(view, 1 / scale.get())}
      style={styles.label}
    >
      <Text variant="mono" color="textMuted">
        {t('canvas.zoom.percent', { percent })}
      </Text>
    </Touchable>
  );
}

/** The toolbar outside edit mode. */
export function ZoomBar({ view }: { view: CanvasView }): ReactElement {
  const { t } = useTranslation();
  return (
    <Toolbar label={t('canvas.zoom.toolbar')}>
      <IconButton
        icon="remove"
        label={t('canvas.zoom.out')}
        onPress={() => zoomView(view, 1 / ZOOM_STEP)}
      />
      <ZoomLabel view={view} />
      <IconButton
        icon="add"
        label={t('canvas.zoom.in')}
        onPress={() => zoomView(view, ZOOM_STEP)}
      />
      <ToolbarDivider />
      <ToolbarButton
        icon="scan-outline"
        text={t('canvas.zoom.fit')}
        onPress={() => animateCamera(view, view.fit)}
      />
    </Toolbar>
  );
}

const useStyles = createStylesHook((palette) => ({
  label: {
    minWidth: 60,
    minHeight: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
    backgroundColor: palette.surfaceRaised,
  },
}));
