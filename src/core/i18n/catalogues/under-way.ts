import { catalogue } from '../catalogue';

export const underWay = catalogue({}, {});
