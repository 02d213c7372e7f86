export { FavouritesScreen as default } from '@/features/favourites/presentation/favourites-screen';
