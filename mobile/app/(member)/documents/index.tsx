export { DocumentsScreen as default } from '@/components/archive/DocumentsScreen';
