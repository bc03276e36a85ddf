export { ScanPreviewScreen as default } from '@/components/mapScans/ScanPreviewScreen';
