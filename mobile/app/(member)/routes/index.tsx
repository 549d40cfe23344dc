export { RoutesScreen as default } from '@/components/routes/RoutesScreen';
