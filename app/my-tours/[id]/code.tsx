export { TourCodeScreen as default } from '@/components/tourSharing/TourCodeScreen';
