import type { HomeSectionProps } from '@/components/home/homeSection';

export function SavedSearchesSection(_props: HomeSectionProps): null {
  return null;
}
