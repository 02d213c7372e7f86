export { GeoMapScreen as default } from '@/features/geo/presentation/geo-map-screen';
