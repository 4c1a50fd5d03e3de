import type { RowProps } from '@/components/ui/Row';
import type { Collection } from '@/library/collections';

/** Each part of the library's home appears both on the phone's screen and in the tablet's sidebar. */
export interface HomeSectionProps {
  variant: 'home' | 'sidebar';
  /** The collection that the sidebar marks as selected. */
  activeCollection?: Collection | null;
}

export function getHomeRowProps(
  { variant, activeCollection }: HomeSectionProps,
  collection: Collection,
): Partial<RowProps> {
  return variant === 'home'
    ? { variant: 'card', hasChevron: true }
    : { variant: 'plain', isSelected: collection === activeCollection };
}
