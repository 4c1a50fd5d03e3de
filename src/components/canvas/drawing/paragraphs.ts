import {
  Skia,
  TextAlign,
  type SkParagraph,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import { TEXT_STYLES, type TextKind } from './textStyles';

export interface ParagraphOptions {
  text: string;
  width: number;
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  color?: string;
  maxLines?: number;
  isCentered?: boolean;
}

/**
 * On a device, the builder looks in `fontProvider` first and falls back to the system's font
 * manager for each missing glyph, which is how CJK text and emoji get their fonts.
 */
export function buildParagraph(
  fontProvider: SkTypefaceFontProvider,
  options: ParagraphOptions,
): SkParagraph {
  const { text, width, fontFamily, fontSize, lineHeight, letterSpacing = 0 } = options;
  // The native bindings throw for a style property that is present but undefined.
  const paragraphStyle = {
    textAlign: options.isCentered ? TextAlign.Center : TextAlign.Left,
    ...(options.maxLines !== undefined && { maxLines: options.maxLines, ellipsis: '…' }),
  };
  const paragraph = Skia.ParagraphBuilder.Make(paragraphStyle, fontProvider)
    .pushStyle({
      fontFamilies: [fontFamily],
      fontSize,
      heightMultiplier: lineHeight / fontSize,
      halfLeading: true,
      letterSpacing,
      ...(options.color !== undefined && { color: Skia.Color(options.color) }),
    })
    .addText(text)
    .build();
  paragraph.layout(width);
  return paragraph;
}

/** Returns the height that an item needs to show all of its text at its width. */
export function measureTextHeight(
  fontProvider: SkTypefaceFontProvider,
  { kind, w, text }: { kind: TextKind; w: number; text: string },
): number {
  const { padding, ...style } = TEXT_STYLES[kind];
  const paragraph = buildParagraph(fontProvider, { ...style, text, width: w - 2 * padding });
  const lineCount = Math.max(1, Math.round(paragraph.getHeight() / style.lineHeight));
  const height = Math.max(lineCount * style.lineHeight, Math.ceil(paragraph.getHeight()));
  paragraph.dispose();
  return height + 2 * padding;
}
