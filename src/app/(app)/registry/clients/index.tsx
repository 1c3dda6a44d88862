export { ClientListScreen as default } from '@/features/registry/clients/client-list-screen';
