export { CorrectionsScreen as default } from '@/components/corrections/CorrectionsScreen';
