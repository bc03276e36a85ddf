export { NewWalkScreen as default } from '@/components/walks/NewWalkScreen';
