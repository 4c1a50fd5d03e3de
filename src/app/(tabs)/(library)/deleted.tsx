export { DeletedScreen as default } from '@/components/deleted/DeletedScreen';
