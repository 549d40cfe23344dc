export { SosScreen as default } from '@/components/alarms/SosScreen';
