/** Where a built site keeps its feed. */
const FEED_FOLDER = 'feed';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

/**
 * Reads SITE_URL. `folder` is its path without the last slash, so it is empty
 * at a host's root.
 *
 * @param {string | undefined} typed
 * @returns {{ url: URL, folder: string } | undefined}
 */
function readSite(typed = process.env.SITE_URL) {
  if (!typed) return undefined;
  const refuse = (advice) => {
    throw new Error(`SITE_URL is "${typed}". ${advice}`);
  };
  const example = 'Write it like https://example.org/metro/';
  if (!URL.canParse(typed)) refuse(example);
  const url = new URL(typed);
  const isLocal = url.protocol === 'http:' && LOOPBACK.includes(url.hostname);
  if (url.protocol !== 'https:' && !isLocal) {
    refuse(`The app takes its feed only over HTTPS. ${example}`);
  }
  if (url.href !== url.origin + url.pathname) {
    refuse(`Leave out any password, ? and #. ${example}`);
  }
  const folder = url.pathname.replace(/\/(index\.html)?$/, '');
  if (!/^(\/[\w.~-]+)*$/.test(folder)) {
    refuse('Name its folders with Latin letters, digits and - _ . ~');
  }
  return { url: new URL(`${folder}/`, url), folder };
}

/** @param {string} site Its address or its folder, up to the last slash. */
const feedAddressOf = (site) => `${site}${FEED_FOLDER}/manifest.json`;

module.exports = { FEED_FOLDER, feedAddressOf, readSite };
