export { MyToursLayout as default } from '@/components/tourAuthoring/MyToursLayout';
