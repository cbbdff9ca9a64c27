export { ScaleDetailsScreen as default } from '@/features/scales/scale-details-screen';
