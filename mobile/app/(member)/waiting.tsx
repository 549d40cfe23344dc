export { WaitingScreen as default } from '@/components/office/WaitingScreen';
