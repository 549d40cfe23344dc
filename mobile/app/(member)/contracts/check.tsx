export { CheckContractScreen as default } from '@/components/contracts/CheckContractScreen';
