import { catalogue } from '../catalogue';

export const timetable = catalogue({}, {});
