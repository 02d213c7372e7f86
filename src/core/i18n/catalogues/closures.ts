import { catalogue } from '../catalogue';

export const closures = catalogue({}, {});
