export { MeetingsScreen as default } from '@/components/meetings/MeetingsScreen';
