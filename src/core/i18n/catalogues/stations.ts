import { catalogue } from '../catalogue';

export const stations = catalogue({}, {});
