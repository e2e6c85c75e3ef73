const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const PROPERTY = 'AsyncStorage_db_size_in_MB';
const MEGABYTES = '4096';

/** Android caps AsyncStorage at 6 MB unless this Gradle property raises it, and the device holds every note. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(mod.modResults, PROPERTY, MEGABYTES);

    return mod;
  });
