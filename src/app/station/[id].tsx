export { StationDetailScreen as default } from '@/features/station-detail/presentation/station-detail-screen';
