export { NewMeetingScreen as default } from '@/components/meetings/MeetingFormScreen';
