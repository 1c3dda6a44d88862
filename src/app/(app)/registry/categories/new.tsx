export { NewCategoryScreen as default } from '@/features/registry/categories/category-form-screen';
