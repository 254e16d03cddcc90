const { withGradleProperties } = require('expo/config-plugins');

const SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '512' };

/** Raises AsyncStorage's total size limit on Android, which defaults to 6 MB. */
module.exports = function withAsyncStorageSize(expoConfig) {
  return withGradleProperties(expoConfig, (config) => {
    const otherProperties = config.modResults.filter((property) => property.key !== SIZE_PROPERTY.key);
    return { ...config, modResults: [...otherProperties, SIZE_PROPERTY] };
  });
};
