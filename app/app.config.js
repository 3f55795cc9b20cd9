/** Stops a release build that has no usable API address. app.json holds the configuration. */
module.exports = function validateReleaseConfig({ config }) {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the https URL of the server; received ${JSON.stringify(apiUrl)}.`,
    );
  }
  return config;
};
