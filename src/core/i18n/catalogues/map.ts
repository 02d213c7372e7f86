import { catalogue } from '../catalogue';

export const map = catalogue({}, {});
