export { PlacesScreen as default } from '@/features/places/presentation/places-screen';
