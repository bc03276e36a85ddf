export { PlaceLinkScreen as default } from '@/components/places/PlaceLinkScreen';
