export { TourRunScreen as default } from '@/components/tourRun/TourRunScreen';
