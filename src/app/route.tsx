export { RouteScreen as default } from '@/features/result/presentation/route-screen';
