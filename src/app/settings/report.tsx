export { ReportSettingsScreen as default } from '@/features/settings/report-settings-screen';
