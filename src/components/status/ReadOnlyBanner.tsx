import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ReadOnlyReason } from '@/library/commands/runner';
import { openSignIn } from '@/navigation/routes';
import { useServices } from '@/stores/ServicesContext';
import { setSampleOpen } from '@/stores/sessionActions';
import { createStylesHook, layout, spacing } from '@/theme';

import { SampleLabel } from './SampleLabel';

/** Says, above every screen of the library, why it cannot be edited. */
export function ReadOnlyBanner({ reason }: { reason: ReadOnlyReason }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const services = useServices();
  const isSample = reason === 'sample';
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.banner}>
      <View role="status" style={styles.content}>
        {isSample ? <SampleLabel /> : <Icon name="lock-closed" size={16} color="accent" />}
        <Text variant="label" style={styles.message}>
          {t(isSample ? 'home.sampleBanner' : 'common.readOnly.signedOut')}
        </Text>
        <Button
          variant="plain"
          size="compact"
          label={t(isSample ? 'home.exitSample' : 'common.signIn')}
          onPress={isSample ? () => void setSampleOpen(services, false) : openSignIn}
        />
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((palette) => ({
  banner: { backgroundColor: palette.surfaceSelected },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: layout.gutter,
  },
  message: { flex: 1, paddingVertical: spacing.xs },
}));
