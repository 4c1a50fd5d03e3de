import type { IconName } from '@/components/ui/Icon';
import type { MatchSource } from '@/search/textMatch';

export const SOURCE_ICONS: Record<MatchSource, IconName> = {
  recognizedText: 'scan-outline',
  title: 'text-outline',
  tag: 'pricetag-outline',
  site: 'globe-outline',
  descriptor: 'sunny-outline',
};
