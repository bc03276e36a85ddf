const { withPodfile, withProjectBuildGradle } = require('expo/config-plugins');

// The library compares this property with the boolean true, so gradle.properties cannot set it.
const GRADLE_SETTING = 'ext.useYandexMapsLite = true';
const PODFILE_SETTING = "ENV['USE_YANDEX_MAPS_LITE'] = '1'";

function insertLineBefore(mod, line, anchor) {
  const { contents, path } = mod.modResults;
  if (contents.includes(line)) return mod;
  if (!contents.includes(anchor))
    throw new Error(`${path} does not contain the anchor "${anchor}"`);
  mod.modResults.contents = contents.replace(anchor, () => `${line}\n\n${anchor}`);
  return mod;
}

/** Links MapKit's lite edition, which draws maps and omits Yandex's search and routing. */
module.exports = function withYandexMapKitLite(config) {
  const androidConfig = withProjectBuildGradle(config, (mod) =>
    insertLineBefore(mod, GRADLE_SETTING, 'allprojects {'),
  );
  return withPodfile(androidConfig, (mod) =>
    insertLineBefore(mod, PODFILE_SETTING, 'prepare_react_native_project!'),
  );
};
