import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EntityName } from '@/api/records';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { ChangeSummary } from '@/sync/types';
import { spacing } from '@/theme';

import { describeAction, describeCause, describeRecord } from './describeChange';

const ICON_BY_ENTITY: Record<EntityName, IconName> = {
  capture: 'image',
  board: 'albums',
  canvasItem: 'easel',
  tag: 'pricetag',
  savedSearch: 'search',
};

interface ChangeRowProps {
  change: ChangeSummary;
  onRetry: () => void;
  onDiscard: () => void;
}

export function ChangeRow({ change, onRetry, onDiscard }: ChangeRowProps): ReactElement {
  const { t } = useTranslation();
  const label = describeRecord(change);
  const discardLabel = t('settings.changes.discardLabel', { change: label });
  const rowProps = {
    icon: ICON_BY_ENTITY[change.entity],
    label,
    description: describeAction(change),
  };

  if (change.state === 'queued') {
    return (
      <Row
        {...rowProps}
        trailing={
          <IconButton icon="close" color="textMuted" label={discardLabel} onPress={onDiscard} />
        }
      />
    );
  }
  return (
    <View>
      <Row {...rowProps} />
      <View style={styles.resolution}>
        <Text variant="label" color={change.state === 'failed' ? 'danger' : 'textMuted'}>
          {describeCause(change.cause)}
        </Text>
        {change.state === 'failed' && change.serverMessage !== null && (
          <Text selectable variant="label" color="textSubtle">
            {change.serverMessage}
          </Text>
        )}
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            size="compact"
            label={t('settings.changes.retry')}
            aria-label={t('settings.changes.retryLabel', { change: label })}
            onPress={onRetry}
          />
          <Button
            variant="danger"
            size="compact"
            label={t('settings.changes.discard')}
            aria-label={discardLabel}
            onPress={onDiscard}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  resolution: {
    gap: spacing.xs,
    paddingLeft: 56,
    paddingRight: spacing.md,
    paddingBottom: spacing.md,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
});
