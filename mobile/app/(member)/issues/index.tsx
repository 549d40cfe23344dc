export { IssueBoardScreen as default } from '@/components/issues/IssueBoardScreen';
