export { GateUnitScreen as default } from '@/components/gate/GateUnitScreen';
