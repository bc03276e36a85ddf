export { HistoricalMapFormScreen as default } from '@/components/admin/historicalMaps/HistoricalMapFormScreen';
