export { PlaceListScreen as default } from '@/components/placeList/PlaceListScreen';
