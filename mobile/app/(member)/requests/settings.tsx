export { ApprovalSettingsScreen as default } from '@/components/approvals/ApprovalSettingsScreen';
