export { KeptDataScreen as default } from '@/features/settings/kept-data-screen';
