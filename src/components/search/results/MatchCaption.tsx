import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TilePartProps } from '@/components/grid/tileParts';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { TextMatch } from '@/search/textMatch';
import { fonts } from '@/theme';

import { SOURCE_ICONS } from '../sourceIcons';

/** Says why a result matched. Without a text match, it names the capture instead. */
export function MatchCaption({ tile: { match, title, siteDomain } }: TilePartProps): ReactElement {
  return (
    <View testID="match-caption" style={styles.caption}>
      {match && <Icon name={SOURCE_ICONS[match.source]} size={13} color="textSubtle" />}
      <Text variant="label" color="textMuted" numberOfLines={1} style={styles.snippet}>
        {match ? emphasizeRanges(match) : (title ?? siteDomain)}
      </Text>
    </View>
  );
}

function emphasizeRanges({ snippet, ranges }: TextMatch): ReactNode[] {
  const parts = ranges.flatMap(({ start, end }, index) => [
    snippet.slice(ranges[index - 1]?.end ?? 0, start),
    <Text key={start} variant="label" color="accent" style={styles.emphasis}>
      {snippet.slice(start, end)}
    </Text>,
  ]);
  return [...parts, snippet.slice(ranges.at(-1)?.end ?? 0)];
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  snippet: { flex: 1 },
  emphasis: { fontFamily: fonts.bold },
});
