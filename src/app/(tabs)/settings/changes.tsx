export { ChangesScreen as default } from '@/components/settings/ChangesScreen';
