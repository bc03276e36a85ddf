export { MyToursLayout as default } from '@/components/tourEditor/MyToursLayout';
