import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { explainFailure } from '@/components/status/runEdit';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDisclosure } from '@/components/ui/useDisclosure';
import type { ImageCache } from '@/images/cache/imageCache';
import { CACHE_BYTE_LIMITS, setPreferences, usePreferencesStore } from '@/stores/preferencesStore';
import { showToast } from '@/stores/toastStore';

import { useCacheUsage } from './useCacheUsage';

export function StorageSection({ imageCache }: { imageCache: ImageCache }): ReactElement {
  const { t } = useTranslation();
  const { cacheByteLimit, keepsFavoritesOffline } = usePreferencesStore();
  const usage = useCacheUsage(imageCache);
  const limitMenu = useDisclosure();
  const clearConfirmation = useDisclosure();

  function clearCache(): void {
    imageCache
      .clear()
      .then(() => showToast({ message: t('settings.storage.cleared') }), explainFailure);
  }

  return (
    <Section title={t('settings.storage.title')}>
      <Card>
        <Row
          icon="images"
          label={t('settings.storage.used')}
          value={usage && prettyBytes(usage.byteCount)}
        />
        <Row
          hasChevron
          icon="speedometer-outline"
          label={t('settings.storage.limit')}
          value={prettyBytes(cacheByteLimit)}
          onPress={limitMenu.open}
        />
        <SwitchRow
          icon="heart"
          label={t('settings.storage.keepFavorites')}
          description={t('settings.storage.keepFavoritesDescription')}
          isOn={keepsFavoritesOffline}
          onChange={(isOn) => setPreferences({ keepsFavoritesOffline: isOn })}
        />
        <Row
          icon="trash-outline"
          label={t('settings.storage.clear')}
          onPress={clearConfirmation.open}
        />
      </Card>
      <MenuSheet
        title={t('settings.storage.limit')}
        items={CACHE_BYTE_LIMITS.map((limit) => ({
          label: prettyBytes(limit),
          isChecked: limit === cacheByteLimit,
          onPress: () => setPreferences({ cacheByteLimit: limit }),
        }))}
        {...limitMenu.control}
      />
      <ConfirmSheet
        title={t('settings.storage.clearTitle')}
        message={t('settings.storage.clearMessage')}
        confirmLabel={t('settings.storage.clear')}
        onConfirm={clearCache}
        {...clearConfirmation.control}
      />
    </Section>
  );
}
