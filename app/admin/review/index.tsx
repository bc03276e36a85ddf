export { ReviewQueueScreen as default } from '@/components/review/ReviewQueueScreen';
