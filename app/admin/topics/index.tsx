export { TopicListScreen as default } from '@/components/admin/topics/TopicListScreen';
