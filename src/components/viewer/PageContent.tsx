import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DomainPlaceholder } from '@/components/images/DomainPlaceholder';
import { PlayMark } from '@/components/images/PlayMark';
import { getThumbCropHeight } from '@/images/renditions';
import { isVideoUrl } from '@/links/videoSites';

import { DeletedNotice } from './DeletedNotice';
import { ImagePart } from './ImagePart';
import { listImageParts } from './imageParts';
import type { Page } from './usePager';
import { useUiThreadValue } from './useUiThreadValue';
import { useVisiblePartIndex } from './useVisiblePartIndex';
import { isImageZoomed, type ViewerMotion } from './viewerMotion';

interface PageContentProps {
  page: Page;
  isCurrent: boolean;
  values: ViewerMotion;
  /** The width of the parent, in dp. */
  width: number;
}

/** Fills a view that has the shape of the page's image. */
export function PageContent(props: PageContentProps): ReactElement {
  const { capture } = props.page;
  if (!capture) return <DeletedNotice />;
  const isVideo = capture.kind === 'link' && isVideoUrl(capture.sourceUrl ?? '');
  return (
    <View style={StyleSheet.absoluteFill}>
      {capture.assetRef === null ? (
        <DomainPlaceholder domain={capture.siteDomain ?? ''} />
      ) : (
        <ImageParts assetRef={capture.assetRef} {...props} />
      )}
      {isVideo && <PlayMark size={64} />}
    </View>
  );
}

/** Mounts only the parts around the visible one, since a long page would not fit in memory. */
function ImageParts({
  assetRef,
  page: { capture, image },
  isCurrent,
  values,
  width,
}: PageContentProps & { assetRef: string }): ReactElement[] {
  const parts = listImageParts(assetRef, image);
  const centerIndex = useVisiblePartIndex(values, image, parts);
  const isZoomed = useUiThreadValue(() => {
    'worklet';
    return isImageZoomed(values, image);
  }, false);

  const scale = width / image.width;
  const placeholder = {
    ref: capture?.thumbRef ?? null,
    blurhash: capture?.blurhash ?? null,
    height: getThumbCropHeight(image) * scale,
  };
  return parts
    .slice(Math.max(0, centerIndex - 1), centerIndex + 2)
    .map((part) => (
      <ImagePart
        key={part.ref}
        imageRef={part.ref}
        top={part.top * scale}
        height={part.height * scale}
        overlapsNext={part !== parts.at(-1)}
        placeholder={part.top === 0 ? placeholder : null}
        isCurrent={isCurrent}
        isZoomed={isZoomed}
      />
    ));
}
