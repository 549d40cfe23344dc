export { ScoringRulesScreen as default } from '@/components/credit/ScoringRulesScreen';
