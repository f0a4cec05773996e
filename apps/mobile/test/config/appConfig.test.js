import getConfig from '../../app.config';
import withoutCloudBackup from '../../plugins/withoutCloudBackup';

const LAUNCH_STATEMENT =
  'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

async function applyBackupPlugin(contents) {
  const { mods } = withoutCloudBackup({});
  const { modResults } = await mods.ios.appDelegate({ modResults: { contents }, modRequest: {} });
  return modResults.contents;
}

test('the iOS app adopts the scene life cycle', () => {
  expect(getConfig().plugins).toContainEqual([
    'expo-build-properties',
    { ios: { enableSceneSupport: true } },
  ]);
});

describe('withoutCloudBackup', () => {
  test('excludes Documents from backups before the launch method returns', async () => {
    const contents = await applyBackupPlugin(LAUNCH_STATEMENT);

    expect(contents).toMatch(/isExcludedFromBackup = true.*\.documentDirectory.*return super/s);
  });

  test('changes nothing on a second prebuild', async () => {
    const contents = await applyBackupPlugin(LAUNCH_STATEMENT);

    expect(await applyBackupPlugin(contents)).toBe(contents);
  });

  test('fails the prebuild when the app delegate has no launch method', async () => {
    await expect(applyBackupPlugin('class AppDelegate {}')).rejects.toThrow('Failed to match');
  });
});
