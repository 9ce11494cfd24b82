import { getDefaultConfig, mergeConfig } from '@react-native/metro-config';

/** The phone's Metro configuration, retargeted to the browser. Only `react-native` is remapped. */
export function createPreviewMetroConfig(projectRoot: string): ReturnType<typeof getDefaultConfig> {
  return mergeConfig(getDefaultConfig(projectRoot), {
    watchFolders: [projectRoot],
    reporter: { update: () => {} },
    serializer: { getModulesRunBeforeMainModule: () => [] },
    resolver: {
      platforms: ['web'],
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: ['browser'],
      resolveRequest: (context, moduleName, platform) =>
        context.resolveRequest(
          { ...context, preferNativePlatform: false },
          moduleName === 'react-native' ? 'react-native-web' : moduleName,
          platform,
        ),
    },
  });
}
