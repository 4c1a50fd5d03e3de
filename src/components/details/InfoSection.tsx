import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Board, Capture } from '@/api/records';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { openCollection } from '@/navigation/routes';
import { layout, radius, spacing } from '@/theme';

import { useCopyText } from './useCopyText';
import { useOpenLink } from './useOpenLink';

interface InfoSectionProps {
  capture: Capture;
  boards: Board[];
  onLeave: (navigate: () => void) => void;
}

function describeSize({ width, height, byteSize }: Capture): string {
  const dimensions = width > 0 ? [`${width} × ${height}`] : [];
  return [...dimensions, ...(byteSize ? [prettyBytes(byteSize)] : [])].join(' · ');
}

export function InfoSection({ capture, boards, onLeave }: InfoSectionProps): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const copyText = useCopyText();
  const { siteDomain, sourceUrl, inInbox } = capture;
  const size = describeSize(capture);
  const boardNames = [
    ...(inInbox ? [t('common.collections.inbox')] : []),
    ...boards.map(({ name }) => name),
  ];
  return (
    <Section title={t('details.info')}>
      {siteDomain !== null && (
        <InfoRow
          label={t('details.site')}
          value={siteDomain}
          onPress={() => onLeave(() => openCollection(`site:${siteDomain}`))}
        />
      )}
      {sourceUrl !== null && (
        <InfoRow
          label={t('details.link')}
          value={sourceUrl.replace(/^https?:\/\/(www\.)?/, '')}
          isMonospaced
          onPress={() => void openLink(sourceUrl)}
          onLongPress={() => void copyText(sourceUrl, t('viewer.linkCopied'))}
        />
      )}
      {size !== '' && <InfoRow label={t('details.size')} value={size} isMonospaced />}
      <InfoRow label={t('details.boards')} value={boardNames.join(', ') || t('details.noBoards')} />
    </Section>
  );
}

interface InfoRowProps {
  label: string;
  value: string;
  isMonospaced?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

function InfoRow({ label, value, isMonospaced = false, ...handlers }: InfoRowProps): ReactElement {
  const isPressable = handlers.onPress !== undefined;
  const Container = isPressable ? Touchable : View;
  return (
    <Container accessible style={styles.row} {...handlers}>
      <Text color="textMuted">{label}</Text>
      <Text
        variant={isMonospaced ? 'mono' : 'chip'}
        color={isPressable ? 'accent' : 'text'}
        numberOfLines={isPressable ? 2 : undefined}
        style={styles.value}
      >
        {value}
      </Text>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.tile,
  },
  value: { flex: 1, textAlign: 'right' },
});
