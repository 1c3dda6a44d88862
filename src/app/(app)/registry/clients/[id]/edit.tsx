export { EditClientScreen as default } from '@/features/registry/clients/client-form-screen';
