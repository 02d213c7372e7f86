import { catalogue } from '../catalogue';

export const favourites = catalogue({}, {});
