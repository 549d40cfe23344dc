export { AuditScreen as default } from '@/components/company/AuditScreen';
