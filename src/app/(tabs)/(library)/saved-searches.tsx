export { SavedSearchesScreen as default } from '@/components/search/saved/SavedSearchesScreen';
