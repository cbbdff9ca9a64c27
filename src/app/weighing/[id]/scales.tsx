export { ScaleConnectionScreen as default } from '@/features/weighing/scale-connection/scale-connection-screen';
