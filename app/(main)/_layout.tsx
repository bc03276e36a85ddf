export { MainTabs as default } from '@/components/root/MainTabs';
