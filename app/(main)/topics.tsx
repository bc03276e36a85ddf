export { TopicsScreen as default } from '@/components/topics/TopicsScreen';
