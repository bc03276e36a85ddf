export { AnswersScreen as default } from '@/components/answers/AnswersScreen';
