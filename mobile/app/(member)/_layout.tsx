export { MemberLayout as default } from '@/components/shell/MemberLayout';

// A screen that is opened by a link gets the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
