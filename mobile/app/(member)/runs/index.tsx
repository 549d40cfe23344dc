export { RunsScreen as default } from '@/components/patrol/RunsScreen';
