import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useDisclosure } from '@/components/ui/useDisclosure';
import type { CaptureQuery } from '@/library/collections';

type Order = CaptureQuery['order'];

const ORDERS: Order[] = ['newest', 'oldest'];

interface SortButtonProps {
  order: Order;
  onChange: (order: Order) => void;
  variant: 'plain' | 'raised';
}

export function SortButton({ order, onChange, variant }: SortButtonProps): ReactElement {
  const { t } = useTranslation();
  const menu = useDisclosure();
  return (
    <>
      <IconButton
        variant={variant}
        icon="swap-vertical"
        color={order === 'newest' ? 'text' : 'accent'}
        label={t('grid.sort.title')}
        onPress={menu.open}
      />
      <MenuSheet
        {...menu.control}
        title={t('grid.sort.title')}
        items={ORDERS.map((choice) => ({
          label: t(`grid.sort.${choice}`),
          isChecked: choice === order,
          onPress: () => onChange(choice),
        }))}
      />
    </>
  );
}
