export { IncidentCategoriesScreen as default } from '@/components/incidents/IncidentCategoriesScreen';
