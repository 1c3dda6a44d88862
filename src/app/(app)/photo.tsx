export { PhotoScreen as default } from '@/features/media/photo-screen';
