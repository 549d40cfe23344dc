export { PlanFormScreen as default } from '@/components/plans/PlanFormScreen';
