import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DomainPlaceholder } from '@/components/images/DomainPlaceholder';
import { PlayMark } from '@/components/images/PlayMark';
import { Monogram } from '@/components/ui/Monogram';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { createLinkClient } from '@/links/linkClient';
import { isVideoUrl } from '@/links/videoSites';
import { getSiteDomain } from '@/links/webUrl';
import { createStylesHook, motion, radius, spacing } from '@/theme';

import { usePreviewHeight } from './usePreviewHeight';

const linkClient = createLinkClient();

function formatAddress(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?|\/$/g, '');
}

/** Shows the page's title and cover when they arrive. Saving does not wait for them. */
export function LinkCard({ url }: { url: string }): ReactElement {
  const styles = useStyles();
  const coverHeight = usePreviewHeight(180);
  const domain = getSiteDomain(new URL(url));
  const { data: page } = useQuery({
    queryKey: ['linkMetadata', url],
    queryFn: ({ signal }) => linkClient.fetchMetadata(url, signal),
  });
  const isVideo = isVideoUrl(url);

  return (
    <View style={styles.card}>
      <View style={{ height: coverHeight }}>
        <DomainPlaceholder domain={domain} />
        {page?.coverUrl && (
          <Image
            accessibilityLabel=""
            source={page.coverUrl}
            cachePolicy="none"
            transition={motion.feedback.duration}
            style={StyleSheet.absoluteFill}
          />
        )}
        {isVideo && page?.coverUrl && <PlayMark size={56} />}
      </View>
      <View style={styles.caption}>
        <Text variant="row" numberOfLines={1}>
          {page?.title ?? formatAddress(url)}
        </Text>
        <Text color="textMuted" numberOfLines={1}>
          {domain}
        </Text>
      </View>
    </View>
  );
}

export function LinkRow({ url }: { url: string }): ReactElement {
  return (
    <Row
      variant="plain"
      label={formatAddress(url)}
      leading={<Monogram name={getSiteDomain(new URL(url))} />}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
  },
  caption: { paddingHorizontal: spacing.md, paddingVertical: 10 },
}));
