export { NewRequestScreen as default } from '@/components/approvals/RequestFormScreen';
