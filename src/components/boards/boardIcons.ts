import type { Board } from '@/api/records';
import type { IconName } from '@/components/ui/Icon';

export const BOARD_ICONS: Record<Board['type'], IconName> = {
  grid: 'grid-outline',
  canvas: 'easel-outline',
};
