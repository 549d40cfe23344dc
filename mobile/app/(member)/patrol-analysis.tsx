export { PatrolAnalysisScreen as default } from '@/components/patrol/PatrolAnalysisScreen';
