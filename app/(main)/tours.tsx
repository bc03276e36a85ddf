export { ToursScreen as default } from '@/components/tours/ToursScreen';
