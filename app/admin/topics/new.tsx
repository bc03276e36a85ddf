export { TopicFormScreen as default } from '@/components/admin/topics/TopicFormScreen';
