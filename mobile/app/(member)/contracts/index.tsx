export { ContractsScreen as default } from '@/components/contracts/ContractsScreen';
