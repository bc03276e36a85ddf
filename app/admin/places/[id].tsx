export { PlaceEditorScreen as default } from '@/components/placeList/PlaceEditorScreen';
