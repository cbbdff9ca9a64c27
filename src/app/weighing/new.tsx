export { NewWeighingScreen as default } from '@/features/weighing/details/new-weighing-screen';
