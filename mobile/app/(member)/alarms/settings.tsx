export { AlarmSettingsScreen as default } from '@/components/alarms/AlarmSettingsScreen';
