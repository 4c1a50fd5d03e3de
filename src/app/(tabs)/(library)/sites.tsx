export { SitesScreen as default } from '@/components/search/sites/SitesScreen';
