export interface SigningIds {
  readonly ANDROID_CERT_SHA256?: string;
  readonly APPLE_TEAM_ID?: string;
}

export const APP_LINKS_FOLDER = '.well-known';

/** As keytool prints it; apksigner prints the same in small letters, with no colons. */
function fingerprintOf(typed: string): string {
  const hex = typed.replaceAll(':', '').toUpperCase();
  if (!/^[0-9A-F]{64}$/.test(hex)) {
    throw new Error(
      `ANDROID_CERT_SHA256 holds "${typed}". Give the signing certificate’s SHA-256 fingerprint: 32 pairs of hex digits`,
    );
  }
  return hex.replace(/..(?!$)/g, '$&:');
}

function assetLinks(appId: string, fingerprints: string): unknown {
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: appId,
        sha256_cert_fingerprints: fingerprints
          .trim()
          .split(/[\s,]+/)
          .map(fingerprintOf),
      },
    },
  ];
}

function association(appId: string, teamId: string, folder: string): unknown {
  if (!/^[A-Z0-9]{10}$/.test(teamId)) {
    throw new Error(
      `APPLE_TEAM_ID is "${teamId}". Give the team’s id: 10 capital letters and digits`,
    );
  }
  const appIDs = [`${teamId}.${appId}`];
  const components = [{ '/': `${folder}/*` }];
  return { applinks: { details: [{ appIDs, components }] } };
}

/** The files by which a phone learns that the app may open the site's links. */
export function appLinkFiles(
  appId: string,
  folder: string,
  { ANDROID_CERT_SHA256: fingerprints, APPLE_TEAM_ID: teamId }: SigningIds,
): [string, string][] {
  return Object.entries({
    'assetlinks.json': fingerprints && assetLinks(appId, fingerprints),
    'apple-app-site-association': teamId && association(appId, teamId, folder),
  })
    .filter(([, content]) => content)
    .map(([name, content]) => [
      `${APP_LINKS_FOLDER}/${name}`,
      `${JSON.stringify(content, null, 2)}\n`,
    ]);
}
