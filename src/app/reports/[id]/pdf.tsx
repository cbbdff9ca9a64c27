export { PdfScreen as default } from '@/features/reports/pdf-screen';
