export { StationListScreen as default } from '@/features/stations/presentation/station-list-screen';
