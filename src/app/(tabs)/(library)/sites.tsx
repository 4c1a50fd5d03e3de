export { SitesScreen as default } from '@/components/search/SitesScreen';
