export { EditTrailerScreen as default } from '@/features/registry/vehicles/trailer-form-screen';
