export { StaffStatisticsScreen as default } from '@/components/people/StaffStatisticsScreen';
