export { PlaceImportScreen as default } from '@/components/placeImport/PlaceImportScreen';
