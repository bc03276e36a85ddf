export { WalkLinkScreen as default } from '@/components/walks/WalkLinkScreen';
