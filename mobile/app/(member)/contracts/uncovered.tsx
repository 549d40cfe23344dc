export { UncoveredMembersScreen as default } from '@/components/contracts/UncoveredMembersScreen';
