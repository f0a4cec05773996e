const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUSION_SOURCE = `    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    try? documentsUrl.setResourceValues(backupValues)`;

function excludeDocumentsDirectory(config) {
  config.modResults.contents = CodeGenerator.mergeContents({
    src: config.modResults.contents,
    newSrc: EXCLUSION_SOURCE,
    tag: 'without-cloud-backup',
    anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
    offset: 0,
    comment: '//',
  }).contents;
  return config;
}

/**
 * The family's files and pending media are in Documents, which iOS backs up to iCloud by default.
 * expo-file-system cannot set the attribute that prevents it, so the app delegate sets it at launch.
 */
module.exports = function withoutCloudBackup(config) {
  return withAppDelegate(config, excludeDocumentsDirectory);
};
