/** The environment variables that Babel inlines into a phone bundle. */
const BUILD_VARIABLE_NAMES = ['API_URL', 'DEV_SERVER_PORT'];

/**
 * Throws unless `apiUrl` is an HTTPS URL.
 *
 * @param {string | undefined} apiUrl
 * @returns {void}
 */
function validateReleaseApiUrl(apiUrl) {
  if (!apiUrl) {
    throw new Error(
      'API_URL is not set. A release build needs the address of the server, such as API_URL=https://api.example.com',
    );
  }
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(
      `API_URL must be an https:// URL in a release build, but is "${apiUrl}"`,
    );
  }
}

module.exports = {BUILD_VARIABLE_NAMES, validateReleaseApiUrl};
