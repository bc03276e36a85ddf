export { AdminLayout as default } from '@/components/auth/AdminLayout';
