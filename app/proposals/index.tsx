export { MyProposalsScreen as default } from '@/components/proposals/MyProposalsScreen';
