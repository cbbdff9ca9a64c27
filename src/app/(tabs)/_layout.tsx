export { TabLayout as default } from '@/features/startup/tab-layout';
