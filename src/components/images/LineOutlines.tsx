import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LineBox } from '@/search/textMatch';
import { viewerColors } from '@/theme/viewerColors';

/** A recognized box touches its glyphs, so the outline is drawn this far outside it. */
const OUTLINE_MARGIN = 3;

interface LineOutlinesProps {
  boxes: readonly LineBox[];
  /** The one of `boxes` to emphasize. */
  activeBox?: LineBox;
}

/** Outlines lines of recognized text. Its parent must have the frame of the whole image. */
export function LineOutlines({ boxes, activeBox }: LineOutlinesProps): ReactElement {
  return (
    <View aria-hidden style={styles.image}>
      {boxes.map((box, index) => (
        <View
          key={index}
          style={{
            position: 'absolute',
            left: `${box.x * 100}%`,
            top: `${box.y * 100}%`,
            width: `${box.width * 100}%`,
            height: `${box.height * 100}%`,
          }}
        >
          <View
            testID="line-outline"
            style={[styles.outline, box === activeBox && styles.active]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  outline: {
    position: 'absolute',
    inset: -OUTLINE_MARGIN,
    borderRadius: 4,
    borderWidth: 1.5,
    borderColor: viewerColors.matchOutline,
    backgroundColor: viewerColors.matchFill,
  },
  active: { borderWidth: 2.5, backgroundColor: viewerColors.activeMatchFill },
});
