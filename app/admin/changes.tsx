export { ChangeHistoryScreen as default } from '@/components/people/ChangeHistoryScreen';
