import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Thumbnail } from '@/components/images/Thumbnail';
import { IconTile } from '@/components/ui/IconTile';
import { LEADING_TILE_RADIUS, LEADING_TILE_SIZE } from '@/components/ui/LeadingTile';
import { Row, type RowProps } from '@/components/ui/Row';
import type { BoardSummary } from '@/library/queries/boards';

import { BOARD_ICONS } from './boardIcons';

export function BoardRow({
  board,
  ...props
}: Partial<RowProps> & { board: BoardSummary }): ReactElement {
  const cover = board.covers.find(({ thumbRef }) => thumbRef !== null);
  return (
    <Row
      variant="plain"
      label={board.name}
      count={board.captureCount}
      leading={
        cover ? (
          <Thumbnail capture={cover} style={styles.cover} />
        ) : (
          <IconTile icon={BOARD_ICONS[board.type]} />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  cover: { width: LEADING_TILE_SIZE, height: LEADING_TILE_SIZE, borderRadius: LEADING_TILE_RADIUS },
});
