export { ScoringFormScreen as default } from '@/components/credit/ScoringFormScreen';
