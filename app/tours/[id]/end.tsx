export { TourEndScreen as default } from '@/components/tourRun/TourEndScreen';
