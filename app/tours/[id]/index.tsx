export { TourDetailScreen as default } from '@/components/tours/TourDetailScreen';
