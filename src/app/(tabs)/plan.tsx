export { PlannerScreen as default } from '@/features/planner/presentation/planner-screen';
