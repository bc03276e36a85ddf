export { NearbyScreen as default } from '@/components/nearby/NearbyScreen';
