import type { IconName } from '@/components/ui/Icon';
import type { BuiltInCollection } from '@/library/collections';

export const COLLECTION_ICONS: Record<BuiltInCollection, IconName> = {
  inbox: 'file-tray',
  all: 'images',
  favorites: 'heart',
  links: 'link',
};
