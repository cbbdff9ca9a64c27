export { CorrectionScreen as default } from '@/features/weighing/corrections/correction-screen';
