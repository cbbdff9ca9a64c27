export { ScaleListScreen as default } from '@/features/scales/scale-list-screen';
