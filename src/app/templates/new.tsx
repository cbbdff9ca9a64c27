export { NewTemplateScreen as default } from '@/features/templates/new-template-screen';
