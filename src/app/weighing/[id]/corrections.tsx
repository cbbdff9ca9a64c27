export { CorrectionsScreen as default } from '@/features/weighing/corrections/corrections-screen';
