export { TourLinkScreen as default } from '@/components/tourSharing/TourLinkScreen';
