export { PatrolScreen as default } from '@/components/patrol/PatrolScreen';
