const { withGradleProperties } = require("expo/config-plugins");

const PROPERTY_KEY = "AsyncStorage_db_size_in_MB";
const LIMIT_MB = 1024;

/** Raises AsyncStorage's size limit on Android from its default of 6 MB. */
module.exports = function withAsyncStorageLimit(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(({ key }) => key !== PROPERTY_KEY),
      { type: "property", key: PROPERTY_KEY, value: String(LIMIT_MB) },
    ];
    return gradleConfig;
  });
};
