export { InboxScreen as default } from '@/components/home/InboxScreen';
