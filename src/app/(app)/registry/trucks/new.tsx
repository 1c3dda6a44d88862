export { NewTruckScreen as default } from '@/features/registry/vehicles/truck-form-screen';
