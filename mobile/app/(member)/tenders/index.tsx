export { TendersScreen as default } from '@/components/publishing/TendersScreen';
