export { NewTripScreen as default } from '@/features/trips/new-trip-screen';
