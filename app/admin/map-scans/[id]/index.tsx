export { AlignmentScreen as default } from '@/components/mapScans/AlignmentScreen';
