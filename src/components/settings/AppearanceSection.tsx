import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { playHaptic } from '@/components/ui/haptics';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { setPreferences, THEME_PREFERENCES, usePreferencesStore } from '@/stores/preferencesStore';
import { createStylesHook, palettes, radius, spacing, type Palette } from '@/theme';

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const selectedTheme = usePreferencesStore((state) => state.theme);
  return (
    <Section title={t('settings.appearance.title')}>
      <View role="radiogroup" style={styles.choices}>
        {THEME_PREFERENCES.map((theme) => {
          const isSelected = theme === selectedTheme;
          const previewPalettes =
            theme === 'system' ? [palettes.light, palettes.dark] : [palettes[theme]];
          return (
            <Touchable
              key={theme}
              role="radio"
              aria-checked={isSelected}
              style={styles.choice}
              onPress={() => {
                playHaptic('selection');
                setPreferences({ theme });
              }}
            >
              <View style={[styles.preview, isSelected && styles.selectedPreview]}>
                {previewPalettes.map((palette) => (
                  <ThemeSketch key={palette.background} palette={palette} />
                ))}
              </View>
              <Text variant="label" color={isSelected ? 'accent' : 'textMuted'} style={styles.name}>
                {t(`settings.appearance.themes.${theme}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

function ThemeSketch({ palette }: { palette: Palette }): ReactElement {
  return (
    <View style={[sketchStyles.screen, { backgroundColor: palette.background }]}>
      <View style={[sketchStyles.title, { backgroundColor: palette.text }]} />
      <View style={[sketchStyles.card, { backgroundColor: palette.surfaceRaised }]}>
        <View style={[sketchStyles.dot, { backgroundColor: palette.accent }]} />
      </View>
    </View>
  );
}

const sketchStyles = StyleSheet.create({
  screen: { flex: 1, gap: 6, padding: spacing.sm },
  title: { width: '55%', height: 5, borderRadius: radius.pill },
  card: { flex: 1, justifyContent: 'center', paddingLeft: 6, borderRadius: 6 },
  dot: { width: 9, height: 9, borderRadius: radius.pill },
});

const useStyles = createStylesHook((palette) => ({
  choices: { flexDirection: 'row', gap: spacing.sm },
  choice: { flex: 1, gap: 6, borderRadius: radius.button },
  preview: {
    height: 60,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: palette.border,
  },
  selectedPreview: { borderColor: palette.accent },
  name: { textAlign: 'center' },
}));
