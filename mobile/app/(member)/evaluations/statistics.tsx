export { EvaluationStatisticsScreen as default } from '@/components/evaluations/EvaluationStatisticsScreen';
