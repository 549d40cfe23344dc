export { TransientsScreen as default } from '@/components/archive/TransientsScreen';
