export { RidingScreen as default } from '@/features/riding/presentation/riding-screen';
