import Constants from 'expo-constants';

import { asAppLink } from '@/core/platform/link-to';

/** The system hands over the site's links whole, with their sub-folder. */
export function redirectSystemPath({ path }: { path: string }): string {
  return asAppLink(path, Constants.expoConfig?.extra?.siteUrl);
}
