export { MapScreen as default } from '@/features/map/presentation/map-screen';
