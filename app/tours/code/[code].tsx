export { TourCodeLinkScreen as default } from '@/components/tourSharing/TourCodeLinkScreen';
