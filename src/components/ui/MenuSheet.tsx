import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Sheet, type SheetControl } from './Sheet';

export interface MenuItem {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Makes the item one of a set of choices. */
  isChecked?: boolean;
  onPress: () => void;
}

interface MenuSheetProps extends SheetControl {
  title: string;
  items: MenuItem[];
}

/** A list of actions or choices that closes when one is pressed. */
export function MenuSheet({ items, ...sheet }: MenuSheetProps): ReactElement {
  return (
    <Sheet {...sheet}>
      <View style={styles.items}>
        {items.map(({ isChecked, onPress, ...item }) => (
          <Row
            key={item.label}
            variant="plain"
            maxLabelLineCount={2}
            role={isChecked === undefined ? 'button' : 'radio'}
            aria-checked={isChecked}
            trailing={isChecked && <Icon name="checkmark" color="accent" />}
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
            {...item}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  items: { gap: spacing.xs, marginHorizontal: -spacing.sm },
});
