export { TenderFormScreen as default } from '@/components/publishing/TenderFormScreen';
