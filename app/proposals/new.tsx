export { ProposalScreen as default } from '@/components/proposals/ProposalScreen';
