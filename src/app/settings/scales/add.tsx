export { AddScaleScreen as default } from '@/features/scales/add-scale-screen';
