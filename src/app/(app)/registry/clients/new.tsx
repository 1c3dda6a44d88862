export { NewClientScreen as default } from '@/features/registry/clients/client-form-screen';
