import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Capture } from '@/api/records';
import { useOpenLink } from '@/components/details/useOpenLink';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { Collection } from '@/library/collections';

import { ActionBar, ActionButton, type ViewerAction } from './ActionBar';
import { getCaptureTitle } from './captureTitle';
import { ChromeFrame, type ChromeFrameProps } from './ChromeFrame';
import { ImageStatus } from './ImageStatus';
import { listImageParts } from './imageParts';
import { TopBar, type TopBarProps } from './TopBar';
import { useExportActions } from './useExportActions';
import { useOrganizeActions } from './useOrganizeActions';
import { useVisiblePartIndex } from './useVisiblePartIndex';

interface BrowseChromeProps {
  capture: Capture;
  collection: Collection;
  frame: ChromeFrameProps;
  topBar: Pick<TopBarProps, 'leading' | 'subtitle'>;
  hasActionsInTopBar: boolean;
  /** The details sheet hides everything but the top bar. */
  isBottomCovered: boolean;
  isDetailsOpen: boolean;
  onToggleDetails: () => void;
  onOpenEyedropper: () => void;
  onDelete: () => void;
  /** Further controls, above the action bar. */
  children: ReactNode;
}

/** The bars, actions and sheets for one capture. */
export function BrowseChrome({
  capture,
  collection,
  frame,
  topBar,
  hasActionsInTopBar,
  isBottomCovered,
  isDetailsOpen,
  onToggleDetails,
  onOpenEyedropper,
  onDelete,
  children,
}: BrowseChromeProps): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const exportActions = useExportActions(capture);
  const organize = useOrganizeActions(capture, collection, onDelete);
  const { assetRef, kind, sourceUrl, siteDomain } = capture;
  const parts = assetRef === null ? [] : listImageParts(assetRef, frame.image);
  const visiblePart = parts[useVisiblePartIndex(frame.values, frame.image, parts)];

  const infoAction: ViewerAction = {
    label: t('viewer.info'),
    icon: isDetailsOpen ? 'information-circle' : 'information-circle-outline',
    isActive: isDetailsOpen,
    onPress: onToggleDetails,
  };
  const actions = [...exportActions, ...organize.actions, infoAction];

  return (
    <>
      <ChromeFrame
        {...frame}
        isBottomCovered={isBottomCovered}
        topBar={
          <TopBar title={getCaptureTitle(capture)} isTitleLeading={hasActionsInTopBar} {...topBar}>
            {hasActionsInTopBar &&
              !isDetailsOpen &&
              actions.map((action) => <ActionButton key={action.label} action={action} />)}
            {assetRef !== null && (
              <IconButton
                icon="eyedrop-outline"
                label={t('viewer.eyedropper.open')}
                onPress={onOpenEyedropper}
              />
            )}
            <IconButton
              icon="ellipsis-horizontal"
              label={t('common.more')}
              onPress={organize.openMenu}
            />
          </TopBar>
        }
      >
        {visiblePart && <ImageStatus key={visiblePart.ref} imageRef={visiblePart.ref} />}
        {children}
        {kind === 'link' && sourceUrl !== null && (
          <Button
            size="compact"
            icon="open-outline"
            label={t('viewer.open', { site: siteDomain ?? '' }).trim()}
            onPress={() => void openLink(sourceUrl)}
          />
        )}
        {!hasActionsInTopBar && <ActionBar actions={actions} />}
      </ChromeFrame>
      {organize.sheets}
    </>
  );
}
