export { PlaceEditorScreen as default } from '@/components/placeEditing/PlaceEditorScreen';
