export { DutyScreen as default } from '@/components/attendance/DutyScreen';
