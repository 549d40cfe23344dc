export { ReportScreen as default } from '@/components/incidents/ReportScreen';
