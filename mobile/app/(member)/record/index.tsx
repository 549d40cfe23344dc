export { RecordScreen as default } from '@/components/credit/RecordScreen';
