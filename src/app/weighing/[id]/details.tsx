export { DetailsScreen as default } from '@/features/weighing/details/details-screen';
