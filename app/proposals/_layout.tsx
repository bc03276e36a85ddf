export { ProposalsLayout as default } from '@/components/proposals/ProposalsLayout';
