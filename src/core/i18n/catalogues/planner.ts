import { catalogue } from '../catalogue';

export const planner = catalogue({}, {});
