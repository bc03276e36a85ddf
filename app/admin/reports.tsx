export { ReportsScreen as default } from '@/components/tourReports/ReportsScreen';
