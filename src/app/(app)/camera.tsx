export { CameraScreen as default } from '@/features/media/camera-screen';
