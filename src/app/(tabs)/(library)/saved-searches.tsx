export { SavedSearchesScreen as default } from '@/components/search/SavedSearchesScreen';
