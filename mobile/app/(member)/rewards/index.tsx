export { RewardsScreen as default } from '@/components/credit/RewardsScreen';
