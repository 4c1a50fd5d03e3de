import { useTranslation } from 'react-i18next';

import { openLink } from '@/links/openLink';
import { useServices } from '@/stores/ServicesContext';
import { showToast } from '@/stores/toastStore';

/** Returns a function that opens a capture's source, or says that it could not. */
export function useOpenLink(): (sourceUrl: string) => Promise<void> {
  const { t } = useTranslation();
  const { linking } = useServices();
  return async (sourceUrl) => {
    const outcome = await openLink(linking, sourceUrl).catch(() => 'failed' as const);
    if (outcome === 'notWebUrl' || outcome === 'failed') {
      showToast({ message: t(`viewer.openErrors.${outcome}`), tone: 'error' });
    }
  };
}
