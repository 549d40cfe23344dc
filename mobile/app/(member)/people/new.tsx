export { StaffFormScreen as default } from '@/components/people/StaffFormScreen';
