export { CultureScreen as default } from '@/components/publishing/CultureScreen';
