import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Thumbnail } from '@/components/images/Thumbnail';
import { Count } from '@/components/ui/Count';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { BoardSummary } from '@/library/queries/boards';
import { openCollection } from '@/navigation/routes';
import { createStylesHook, imageOverlayColors, radius, spacing } from '@/theme';

import { BOARD_ICONS } from './boardIcons';

interface BoardCardProps {
  board: BoardSummary;
  onLongPress: () => void;
}

/** A board as a collage of its newest captures. */
export function BoardCard({ board, onLongPress }: BoardCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [mainCover, ...sideCovers] = board.covers.filter(({ thumbRef }) => thumbRef !== null);
  return (
    <Touchable
      aria-label={`${board.name}, ${t('common.captureCount', { count: board.captureCount })}`}
      onPress={() => openCollection(`board:${board.id}`)}
      onLongPress={onLongPress}
      style={styles.card}
    >
      <View style={styles.collage}>
        {mainCover ? (
          <Thumbnail capture={mainCover} style={styles.mainCover} />
        ) : (
          <View style={styles.emptyCover}>
            <Icon name={BOARD_ICONS[board.type]} size={26} color="textSubtle" />
          </View>
        )}
        {sideCovers.length > 0 && (
          <View style={styles.sideCovers}>
            {sideCovers.map((cover) => (
              <Thumbnail key={cover.id} capture={cover} style={styles.sideCover} />
            ))}
          </View>
        )}
        {board.type === 'canvas' && mainCover && (
          <View style={styles.badge}>
            <Icon name={BOARD_ICONS.canvas} size={12} color="onImage" />
            <Text variant="label" allowFontScaling={false} style={styles.badgeText}>
              {t('boards.types.canvas')}
            </Text>
          </View>
        )}
      </View>
      <View style={styles.caption}>
        <Text variant="chip" numberOfLines={1} style={styles.name}>
          {board.name}
        </Text>
        <Count value={board.captureCount} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { width: 140, gap: 6, borderRadius: radius.button },
  collage: {
    height: 100,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radius.button,
  },
  mainCover: { flex: 2 },
  emptyCover: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.surfaceRaised,
  },
  sideCovers: { flex: 1, gap: 2 },
  sideCover: { flex: 1 },
  badge: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: imageOverlayColors.background,
  },
  badgeText: { color: imageOverlayColors.foreground },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: 2 },
  name: { flex: 1 },
}));
