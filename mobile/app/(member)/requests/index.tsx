// Not `/approvals`: expo-router strips the web base URL `/app` from any path that starts with it.
export { ApprovalListScreen as default } from '@/components/approvals/ApprovalListScreen';
