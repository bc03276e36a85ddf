export { HistoricalMapListScreen as default } from '@/components/admin/historicalMaps/HistoricalMapListScreen';
