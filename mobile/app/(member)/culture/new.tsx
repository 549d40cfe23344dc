export { ArticleFormScreen as default } from '@/components/publishing/ArticleFormScreen';
