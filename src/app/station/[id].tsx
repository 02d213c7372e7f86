export { StationDetailScreen as default } from '@/features/stations/presentation/detail/station-detail-screen';
