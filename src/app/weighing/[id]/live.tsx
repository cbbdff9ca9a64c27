export { LiveWeighingScreen as default } from '@/features/weighing/live/live-weighing-screen';
