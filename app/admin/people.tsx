export { UsersScreen as default } from '@/components/users/UsersScreen';
