export { EmergenciesScreen as default } from '@/components/emergencies/EmergenciesScreen';
