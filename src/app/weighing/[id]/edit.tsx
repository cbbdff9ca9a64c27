export { EditValuesScreen as default } from '@/features/weighing/live/edit-values-screen';
