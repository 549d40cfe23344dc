export { RoundsScreen as default } from '@/components/patrol/RoundsScreen';
