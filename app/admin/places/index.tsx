export { PlaceListScreen as default } from '@/components/placeEditing/PlaceListScreen';
