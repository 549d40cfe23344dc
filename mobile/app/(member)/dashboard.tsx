export { DashboardScreen as default } from '@/components/dispatch/DashboardScreen';
