import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useDisclosure } from '@/components/ui/useDisclosure';

import type { Columns } from './useColumns';

interface DensityButtonProps {
  columns: Columns;
  variant: 'plain' | 'raised';
}

/** Switches between two column counts, and offers a longer range as a menu. */
export function DensityButton({ columns, variant }: DensityButtonProps): ReactElement {
  const { t } = useTranslation();
  const menu = useDisclosure();
  const { range, count, setCount } = columns;
  const counts = Array.from({ length: range.max - range.min + 1 }, (_, index) => range.min + index);
  const toggleCount = (): void => setCount(count === range.min ? range.max : range.min);
  return (
    <>
      <IconButton
        variant={variant}
        icon="grid-outline"
        label={t('grid.density.button', { count })}
        onPress={counts.length > 2 ? menu.open : toggleCount}
      />
      <MenuSheet
        {...menu.control}
        title={t('grid.density.title')}
        items={counts.map((choice) => ({
          label: t('grid.density.columns', { count: choice }),
          isChecked: choice === count,
          onPress: () => setCount(choice),
        }))}
      />
    </>
  );
}
