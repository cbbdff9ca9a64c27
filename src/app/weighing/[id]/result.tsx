export { ResultScreen as default } from '@/features/weighing/result/result-screen';
