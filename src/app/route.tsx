export { RouteScreen as default } from '@/features/trip/presentation/route-screen';
