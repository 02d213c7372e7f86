import { catalogue } from '../catalogue';

export const places = catalogue({}, {});
