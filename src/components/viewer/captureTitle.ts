import type { Capture } from '@/api/records';
import { i18n } from '@/i18n';

export function getCaptureTitle({
  title,
  siteDomain,
}: Pick<Capture, 'title' | 'siteDomain'>): string {
  return title ?? siteDomain ?? i18n.t('common.untitled');
}
