export { DriverListScreen as default } from '@/features/registry/drivers/driver-list-screen';
