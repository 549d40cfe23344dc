export { StaffImportScreen as default } from '@/components/people/StaffImportScreen';
