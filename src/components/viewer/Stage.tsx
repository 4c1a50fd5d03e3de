import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';

import type { LineBox } from '@/search/textMatch';
import type { Rect } from '@/utils/geometry';

import { getCaptureTitle } from './captureTitle';
import { isTallImage } from './geometry';
import { ScrollIndicator } from './ScrollIndicator';
import type { Pager } from './usePager';
import type { ViewerMotion } from './viewerMotion';
import { ViewerPage } from './ViewerPage';

interface StageProps {
  pager: Pager;
  values: ViewerMotion;
  window: Rect;
  gesture: ComposedGesture;
  activeBox: LineBox | undefined;
  onStep: (step: 1 | -1) => void;
}

/** The pages. To a screen reader they are one slider, whose adjustment turns the page. */
export function Stage({ pager, gesture, onStep, ...pageProps }: StageProps): ReactElement {
  const { t } = useTranslation();
  const { current, pages, index, totalCount } = pager;
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        // iOS derives the adjustable trait only from this name, not from `role="slider"`.
        accessibilityRole="adjustable"
        aria-label={current.capture ? getCaptureTitle(current.capture) : t('viewer.gone.title')}
        aria-valuemin={1}
        aria-valuemax={totalCount}
        aria-valuenow={index + 1}
        aria-valuetext={t('viewer.spokenPosition', { position: index + 1, totalCount })}
        accessibilityActions={[
          { name: 'increment', label: t('viewer.next') },
          { name: 'decrement', label: t('viewer.previous') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        style={StyleSheet.absoluteFill}
      >
        {pages.map((page) => (
          <ViewerPage key={page.id} page={page} isCurrent={page === current} {...pageProps} />
        ))}
        {isTallImage(current.image) && (
          <ScrollIndicator values={pageProps.values} image={current.image} />
        )}
      </View>
    </GestureDetector>
  );
}
