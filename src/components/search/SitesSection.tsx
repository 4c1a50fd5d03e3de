import type { HomeSectionProps } from '@/components/home/homeSection';

export function SitesSection(_props: HomeSectionProps): null {
  return null;
}
