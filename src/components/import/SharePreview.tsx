import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportItem } from '@/import/items';
import { spacing } from '@/theme';

import { ImagePreviews } from './ImagePreviews';
import { LinkCard, LinkRow } from './LinkPreviews';
import { RejectedFiles } from './RejectedFiles';

export function SharePreview({ items }: { items: readonly ImportItem[] }): ReactElement {
  const images = items.filter((item) => item.kind === 'image');
  const links = items.filter((item) => item.kind === 'link');
  const rejectedFiles = items.filter((item) => item.kind === 'rejected');
  const LinkPreview = links.length === 1 ? LinkCard : LinkRow;
  return (
    <View style={styles.preview}>
      {images.length > 0 && <ImagePreviews images={images} />}
      {links.map(({ url }) => (
        <LinkPreview key={url} url={url} />
      ))}
      {rejectedFiles.length > 0 && <RejectedFiles files={rejectedFiles} />}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm },
});
