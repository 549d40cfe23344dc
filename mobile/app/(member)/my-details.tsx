export { MyDetailsScreen as default } from '@/components/people/MyDetailsScreen';
