import { catalogue } from '../catalogue';

export const route = catalogue({}, {});
