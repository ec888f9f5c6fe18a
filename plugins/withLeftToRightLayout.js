const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

function disableMirroring(config) {
  AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$["android:supportsRtl"] = "false";
  return config;
}

/** The app is in English. Under a right-to-left system language, a mirrored slider would move against the finger. */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, disableMirroring);
};
