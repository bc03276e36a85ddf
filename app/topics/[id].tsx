export { TopicScreen as default } from '@/components/topics/TopicScreen';
