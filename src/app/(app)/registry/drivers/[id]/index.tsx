export { DriverProfileScreen as default } from '@/features/registry/drivers/profile/driver-profile-screen';
