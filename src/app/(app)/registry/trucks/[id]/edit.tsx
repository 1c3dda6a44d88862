export { EditTruckScreen as default } from '@/features/registry/vehicles/truck-form-screen';
