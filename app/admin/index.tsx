export { AdminHubScreen as default } from '@/components/admin/AdminHubScreen';
