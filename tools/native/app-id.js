/** The Android package, and the iOS bundle id. */
const appId = () => process.env.APP_ID || 'org.metroroutingguide.app';

module.exports = { appId };
