export { ScanScreen as default } from '@/components/profiles/ScanScreen';
