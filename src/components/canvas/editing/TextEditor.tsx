import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getTypingCamera, toScreenArea } from '@/canvas/camera';
import { MAX_CANVAS_TEXT_LENGTH } from '@/library/inputRules';
import type { CanvasDraft } from '@/stores/canvasDraftStore';
import { spacing, usePalette } from '@/theme';
import { canvasColors } from '@/theme/canvasColors';
import { clamp } from '@/utils/clamp';

import { animateCamera, readCamera, type CanvasView } from '../canvasView';
import { CORNER_RADII, getTextColor, TEXT_STYLES } from '../drawing/textStyles';
import type { Typing } from './useTyping';

interface TextEditorProps {
  draft: CanvasDraft;
  typing: Typing;
  view: CanvasView;
  keyboardTop: number | null;
}

/** In dp. A floating keyboard can be anywhere, and the user can move it aside. */
const MIN_TYPING_HEIGHT = 96;

/** A text input in the item's position and style. The camera keeps it above the keyboard. */
export function TextEditor({ draft, typing, view, keyboardTop }: TextEditorProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { kind, x, y, w, h } = draft;
  const frame = { x, y, w, h };
  const freeHeight = (keyboardTop ?? Infinity) - spacing.lg - view.area.y;
  const areaHeight = clamp(freeHeight, MIN_TYPING_HEIGHT, view.area.h);
  const area = { ...view.area, h: areaHeight };

  const revealInput = useEffectEvent(() =>
    animateCamera(view, getTypingCamera(readCamera(view), frame, area)),
  );
  useEffect(() => revealInput(), [x, y, h, area.w, area.h]);

  const positionStyle = useAnimatedStyle(() => {
    const camera = readCamera(view);
    const origin = toScreenArea(camera, frame);
    return {
      transform: [{ translateX: origin.x }, { translateY: origin.y }, { scale: camera.scale }],
    };
  });

  const isNote = kind === 'note';
  const itemStyle = {
    width: w,
    height: Math.min(h, areaHeight),
    borderRadius: CORNER_RADII[kind],
    outlineColor: palette.accent,
    backgroundColor: isNote ? canvasColors.note : palette.background,
  };
  return (
    <Animated.View style={[styles.item, itemStyle, positionStyle]}>
      <TextInput
        autoFocus
        multiline
        aria-label={t(`canvas.kinds.${kind}`)}
        placeholder={t(`canvas.placeholders.${kind}`)}
        placeholderTextColor={isNote ? canvasColors.notePlaceholder : palette.textSubtle}
        value={draft.text}
        readOnly={typing.isSaving}
        maxLength={MAX_CANVAS_TEXT_LENGTH}
        allowFontScaling={false}
        disableFullscreenUI
        keyboardAppearance={palette.isDark ? 'dark' : 'light'}
        onChangeText={typing.changeText}
        onBlur={() => void typing.finishTyping()}
        style={[styles.input, TEXT_STYLES[kind], { color: getTextColor(kind, palette) }]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  item: {
    position: 'absolute',
    top: 0,
    left: 0,
    transformOrigin: 'top left',
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: 4,
  },
  input: {
    flex: 1,
    textAlignVertical: 'top',
    includeFontPadding: false,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
