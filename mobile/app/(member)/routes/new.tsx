export { RouteFormScreen as default } from '@/components/routes/RouteFormScreen';
