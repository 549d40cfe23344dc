export { FeedbackListScreen as default } from '@/components/feedback/FeedbackListScreen';
