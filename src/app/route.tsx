export { RouteScreen as default } from '@/features/routing/presentation/route-screen';
