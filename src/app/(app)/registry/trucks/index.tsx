export { TruckListScreen as default } from '@/features/registry/vehicles/vehicle-list-screens';
