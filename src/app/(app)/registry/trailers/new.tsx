export { NewTrailerScreen as default } from '@/features/registry/vehicles/trailer-form-screen';
