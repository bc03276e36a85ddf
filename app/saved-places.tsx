export { SavedPlacesScreen as default } from '@/components/walks/SavedPlacesScreen';
