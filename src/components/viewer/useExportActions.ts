import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Capture } from '@/api/records';
import { useCopyText } from '@/components/details/useCopyText';
import { playHaptic } from '@/components/ui/haptics';
import { detectImageFormat, FORMAT_HEADER_BYTES } from '@/images/format';
import { getPreviewRef } from '@/images/renditions';
import { useServices } from '@/stores/ServicesContext';
import { useOpenLibrary } from '@/stores/sessionStore';
import { showToast } from '@/stores/toastStore';

import type { ViewerAction } from './ActionBar';
import { createFileName } from './fileName';
import { isTallImage } from './geometry';
import { useLoadFailureCause } from './useLoadFailureCause';

function requireAssetRef({ id, assetRef }: Capture): string {
  if (assetRef === null) throw new Error(`Capture ${id} has no assetRef`);
  return assetRef;
}

function getLinkUrl({ kind, sourceUrl }: Capture): string | null {
  return kind === 'link' ? sourceUrl : null;
}

/** Share and Copy. For a link they export its URL, and for an image its pixels. */
export function useExportActions(capture: Capture): ViewerAction[] {
  const { t } = useTranslation();
  const { images } = useOpenLibrary();
  const { clipboard, files, sharing } = useServices();
  const copyText = useCopyText();
  const failureCause = useLoadFailureCause();

  function explainFailure(): void {
    playHaptic('refusal');
    showToast({
      message: t(`viewer.exportErrors.${failureCause}`),
      tone: 'error',
    });
  }

  async function shareCapture(): Promise<void> {
    const url = getLinkUrl(capture);
    if (url !== null) return sharing.shareText(url);
    const uri = await images.load(requireAssetRef(capture));
    const imageFormat = detectImageFormat(await files.readUriBytes(uri, FORMAT_HEADER_BYTES));
    if (!imageFormat) throw new Error(`The original of capture ${capture.id} is not an image`);
    const fileName = createFileName(capture, imageFormat);
    await sharing.shareFile({ uri, fileName, mimeType: `image/${imageFormat}` });
  }

  async function copyCapture(): Promise<void> {
    const url = getLinkUrl(capture);
    if (url !== null) return copyText(url, t('viewer.linkCopied'));
    // The clipboard re-encodes an image without its orientation, and the preview is upright and
    // already on the device. That of a tall image is too narrow to read.
    const assetRef = requireAssetRef(capture);
    const uri = await images.load(isTallImage(capture) ? assetRef : getPreviewRef(assetRef));
    await clipboard.writeImage(uri);
    playHaptic('confirmation');
    showToast({ message: t('viewer.imageCopied') });
  }

  const share = useMutation({ mutationFn: shareCapture, onError: explainFailure });
  const copy = useMutation({ mutationFn: copyCapture, onError: explainFailure });
  return [
    {
      label: t('viewer.share'),
      icon: 'share-outline',
      isBusy: share.isPending,
      onPress: () => share.mutate(),
    },
    {
      label: t('viewer.copy'),
      icon: 'copy-outline',
      isBusy: copy.isPending,
      onPress: () => copy.mutate(),
    },
  ];
}
