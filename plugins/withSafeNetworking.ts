import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import {
  CodeGenerator,
  withAppDelegate,
  withDangerousMod,
  withMainApplication,
  type ConfigPlugin,
} from 'expo/config-plugins';

const INTERCEPTOR_FILE = 'SendOnceInterceptor.kt';
const PROVIDER = 'com.facebook.react.modules.network.OkHttpClientProvider';

/** Given no context, React Native's builder makes no disk cache. */
const ANDROID_SETUP = `    ${PROVIDER}.setOkHttpClientFactory {
      ${PROVIDER}.createClientBuilder()
        .addInterceptor(safi.network.SendOnceInterceptor())
        .build()
    }`;

const IOS_SETUP = '    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)';

/** Stops the prebuild if Expo's template no longer has the line. */
function insertBefore(line: RegExp, file: { contents: string }, code: string) {
  const place = { anchor: line, offset: 0, tag: 'safe-networking', comment: '//' };
  file.contents = CodeGenerator.mergeContents({ src: file.contents, newSrc: code, ...place }).contents;
}

/** The phones' HTTP clients keep no unencrypted reply on disk, and Android's never resends a write by itself. */
const withSafeNetworking: ConfigPlugin = (config) => {
  config = withDangerousMod(config, [
    'android',
    async (mod) => {
      const sources = join(mod.modRequest.platformProjectRoot, 'app/src/main/java/safi/network');
      await cp(join(__dirname, INTERCEPTOR_FILE), join(sources, INTERCEPTOR_FILE));
      return mod;
    },
  ]);

  config = withMainApplication(config, (mod) => {
    insertBefore(/loadReactNative\(this\)/, mod.modResults, ANDROID_SETUP);
    return mod;
  });

  return withAppDelegate(config, (mod) => {
    insertBefore(/let delegate = ReactNativeDelegate\(\)/, mod.modResults, IOS_SETUP);
    return mod;
  });
};

// Expo loads a plugin by its default export.
export default withSafeNetworking;
