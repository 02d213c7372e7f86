export { MapScreen as default } from '@/features/home/presentation/map-screen';
