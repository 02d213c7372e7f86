export { StationListScreen as default } from '@/features/stations/presentation/list/station-list-screen';
