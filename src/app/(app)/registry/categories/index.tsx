export { CategoryListScreen as default } from '@/features/registry/categories/category-list-screen';
