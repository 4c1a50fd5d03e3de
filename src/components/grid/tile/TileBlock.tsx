import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BLOCK_HEIGHT, type Block } from '../layout/gridLayout';
import { Tile } from './Tile';

export function renderBlock({ item }: ListRenderItemInfo<Block>): ReactElement {
  return (
    <View pointerEvents="box-none" style={styles.block}>
      {item.tiles.map((frame, slot) => (
        // Keyed by slot, so that a recycled block reuses its tiles' views.
        <Tile key={slot} {...frame} y={frame.y - item.y} />
      ))}
    </View>
  );
}

/** Lets touches through to the tiles that overflow from the blocks above. */
export function BlockCell({
  index: _index,
  ...props
}: ComponentProps<typeof View> & { index: number }): ReactElement {
  return <View {...props} pointerEvents="box-none" />;
}

const styles = StyleSheet.create({
  block: { height: BLOCK_HEIGHT },
});
