import {TurboModuleRegistry, type TurboModule} from 'react-native';

interface SourceCodeModule extends TurboModule {
  getConstants(): {scriptURL: string};
}

type BuildConfiguration = {apiUrl?: string; devServerPort?: string};

const DEFAULT_DEV_SERVER_PORT = '8080';

/**
 * Returns `apiUrl`, which every release build has. A debug build without it uses the
 * host that served its bundle, since an emulator or phone already reaches that host.
 */
export function getApiUrl({apiUrl, devServerPort}: BuildConfiguration): string {
  if (apiUrl) {
    return apiUrl;
  }
  const {scriptURL} =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>(
      'SourceCode',
    ).getConstants();
  return `http://${new URL(scriptURL).hostname}:${devServerPort || DEFAULT_DEV_SERVER_PORT}`;
}
