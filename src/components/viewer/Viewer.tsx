import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { DetailsPanel } from '@/components/details/DetailsPanel';
import { DetailsSheet } from '@/components/details/DetailsSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { CaptureQuery } from '@/library/collections';
import { openSearch } from '@/navigation/routes';
import { useBackButton } from '@/navigation/useBackButton';
import { useWindowLayout } from '@/navigation/useWindowLayout';
import { useOverlayStore } from '@/stores/overlayStore';

import { Backdrop } from './Backdrop';
import { BrowseChrome } from './BrowseChrome';
import { ChromeFrame } from './ChromeFrame';
import { deliverPickedColor } from './eyedropper/colorRequest';
import { Eyedropper } from './eyedropper/Eyedropper';
import { MatchStepper } from './MatchStepper';
import { PageArrows } from './PageArrows';
import { Stage } from './Stage';
import { TopBar } from './TopBar';
import { useOpenTransition } from './useOpenTransition';
import type { Pager } from './usePager';
import { usePagerControls } from './usePagerControls';
import { useStageGestures } from './useStageGestures';
import { useViewerLayout } from './useViewerLayout';
import { useViewerMotion, zoomOut } from './viewerMotion';
import { PAGE_GAP } from './ViewerPage';

/** What is shown besides the image. */
type ViewerMode = 'controls' | 'nothing' | 'details' | 'eyedropper';

interface ViewerProps {
  pager: Pager;
  /** Null when Search opened one capture only to have a color picked from it. */
  query: CaptureQuery | null;
}

export function Viewer({ pager, query }: ViewerProps): ReactElement {
  const { t } = useTranslation();
  const { current, slots, index, totalCount } = pager;
  const { capture, image, lineBoxes } = current;
  const [chosenMode, setMode] = useState<ViewerMode>(query ? 'controls' : 'eyedropper');
  const isModeAvailable =
    chosenMode === 'eyedropper' ? Boolean(capture?.assetRef) : capture !== null;
  const mode = isModeAvailable ? chosenMode : 'controls';
  const isDetailsOpen = mode === 'details';
  const isSampling = mode === 'eyedropper';
  const isChromeVisible = mode !== 'nothing';

  const { isTabletLayout } = useWindowLayout();
  const layout = useViewerLayout({ isChromeVisible, isDetailsOpen, isSampling });
  const values = useViewerMotion(layout.bounds);
  const { isClosing, close } = useOpenTransition(values, current.id, query !== null);
  const controls = usePagerControls(pager, values, close);
  const isSheetOpen = isDetailsOpen && layout.details.kind === 'sheet';

  function showControls(): void {
    Keyboard.dismiss();
    setMode('controls');
  }

  function showDetails(): void {
    zoomOut(values, image);
    setMode('details');
  }

  function leaveMode(): void {
    if (isDetailsOpen || (isSampling && query)) showControls();
    else close();
  }
  // Android asks the newest listener first, which must not be this one under a sheet or a screen.
  const isFocused = useIsFocused();
  const isUnderSheet = useOverlayStore((state) => state.openCount > 0);
  useBackButton(isFocused && !isUnderSheet, leaveMode);

  function handleTap(): void {
    if (mode === 'controls') setMode('nothing');
    else if (mode === 'nothing' || isSheetOpen) showControls();
    else Keyboard.dismiss();
  }

  function searchColor(hex: string): void {
    close(() => (query ? openSearch({ colors: [hex] }) : deliverPickedColor(hex)));
  }

  const gesture = useStageGestures({
    values,
    image,
    slots,
    pageWidth: layout.window.width + PAGE_GAP,
    isSampling,
    onTap: handleTap,
    onSelectSlot: pager.selectSlot,
    onTurnEnd: pager.finishTurn,
    onSwipeDown: () => close(),
    onSwipeUp: showDetails,
  });

  const frame = { isVisible: isChromeVisible, values, image, insets: layout.chromeInsets };
  const topBar = {
    leading: <IconButton icon="chevron-down" label={t('viewer.close')} onPress={() => close()} />,
    subtitle: (
      <Text variant="mono" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {t('viewer.position', { position: index + 1, totalCount })}
      </Text>
    ),
  };
  const arrows = isTabletLayout && <PageArrows slots={slots} onStep={controls.stepPage} />;
  const details = {
    isOpen: isDetailsOpen && !isClosing,
    captureId: current.id,
    onClose: showControls,
    onLeave: close,
  };

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('viewer.name')}
      onAccessibilityEscape={leaveMode}
      pointerEvents={isClosing ? 'box-only' : 'auto'}
      style={styles.viewer}
    >
      {isFocused && !isClosing && <StatusBar style="light" hidden={!isChromeVisible} animated />}
      <Backdrop pages={pager.pages} values={values} window={layout.window} />
      <Stage
        pager={pager}
        values={values}
        window={layout.window}
        gesture={gesture}
        activeBox={lineBoxes.length > 1 ? lineBoxes[controls.matchIndex] : undefined}
        onStep={controls.stepPage}
      />
      {!isSampling && !(capture && query) && (
        <ChromeFrame {...frame} topBar={<TopBar title="" {...topBar} />}>
          {arrows}
        </ChromeFrame>
      )}
      {capture?.assetRef && isSampling && (
        <Eyedropper
          assetRef={capture.assetRef}
          frame={frame}
          onCancel={leaveMode}
          onPick={searchColor}
        />
      )}
      {capture && query && !isSampling && (
        <BrowseChrome
          capture={capture}
          collection={query.collection}
          frame={frame}
          topBar={topBar}
          hasActionsInTopBar={layout.hasActionsInTopBar}
          isBottomCovered={isSheetOpen}
          isDetailsOpen={isDetailsOpen}
          onToggleDetails={isDetailsOpen ? showControls : showDetails}
          onOpenEyedropper={() => setMode('eyedropper')}
          onDelete={controls.deleteCurrent}
        >
          {arrows}
          {lineBoxes.length > 1 && (
            <MatchStepper
              index={controls.matchIndex}
              matchCount={lineBoxes.length}
              onSelect={controls.selectMatch}
            />
          )}
        </BrowseChrome>
      )}
      {layout.details.kind === 'sheet' ? (
        <DetailsSheet height={layout.details.height} {...details} />
      ) : (
        <DetailsPanel width={layout.details.width} {...details} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden' },
});
