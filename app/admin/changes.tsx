export { ChangeHistoryScreen as default } from '@/components/changes/ChangeHistoryScreen';
