import { join } from 'node:path';
import { AndroidConfig, withAndroidManifest, withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';

const RULES_NAME = 'data_extraction_rules';
const DATA_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** From Android 12, `allowBackup: false` no longer stops a copy from phone to phone. These rules do. */
const withExtractionRules: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot);
      const nothing = { exclude: DATA_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
      await XML.writeXMLAsync({
        path: join(resources, 'xml', `${RULES_NAME}.xml`),
        xml: { 'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing } },
      });
      return mod;
    },
  ]);

/** The app's data leaves an Android phone neither in a transfer nor in cleartext. Expo's config has neither setting. */
const withPrivateAndroidData: ConfigPlugin = (config) =>
  withAndroidManifest(withExtractionRules(config), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    application.$['android:usesCleartextTraffic'] = 'false';
    return mod;
  });

// Expo loads a plugin by its default export.
export default withPrivateAndroidData;
