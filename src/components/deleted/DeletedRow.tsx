import { differenceInDays } from 'date-fns/differenceInDays';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Capture } from '@/api/records';
import { Thumbnail } from '@/components/images/Thumbnail';
import { runEdit } from '@/components/status/runEdit';
import { Button } from '@/components/ui/Button';
import { Monogram } from '@/components/ui/Monogram';
import { Text } from '@/components/ui/Text';
import { getCaptureTitle } from '@/components/viewer/captureTitle';
import { useOpenLibrary } from '@/stores/sessionStore';
import { createStylesHook, radius, spacing } from '@/theme';

/** The server erases a capture this long after its deletion. */
const RETENTION_DAY_COUNT = 30;
const THUMBNAIL_SIZE = 64;

export function DeletedRow({ capture }: { capture: Capture }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { commands } = useOpenLibrary();
  const [now] = useState(Date.now);
  const title = getCaptureTitle(capture);
  const elapsedDayCount = Math.max(0, differenceInDays(now, capture.modifiedAt));
  return (
    <View testID="deleted-capture" style={styles.row}>
      {capture.thumbRef === null ? (
        <View style={[styles.thumbnail, styles.placeholder]}>
          <Monogram name={capture.siteDomain ?? title} />
        </View>
      ) : (
        <Thumbnail capture={capture} style={styles.thumbnail} />
      )}
      <View style={styles.labels}>
        <Text variant="row" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="label" color="textMuted">
          {t('details.deleted.daysLeft', {
            count: Math.max(1, RETENTION_DAY_COUNT - elapsedDayCount),
          })}
        </Text>
      </View>
      <Button
        variant="secondary"
        size="compact"
        label={t('details.deleted.restore')}
        aria-label={t('details.deleted.restoreNamed', { title })}
        onPress={() =>
          void runEdit(commands.restoreCapture(capture), t('details.deleted.restored', { title }))
        }
      />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.border,
  },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.tile },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.surfaceRaised,
  },
  labels: { flex: 1, gap: 2 },
}));
