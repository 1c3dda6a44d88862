export { NewDriverScreen as default } from '@/features/registry/drivers/form/driver-form-screen';
