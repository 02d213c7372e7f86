import { catalogue } from '../catalogue';

export const geo = catalogue({}, {});
