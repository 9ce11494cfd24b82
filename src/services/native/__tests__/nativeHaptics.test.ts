import { TurboModuleRegistry } from 'react-native';

const nativeModule = { trigger: jest.fn() };
const getNativeModule = TurboModuleRegistry.getEnforcing;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation(name => (name === 'RNHapticFeedback' ? nativeModule : getNativeModule(name)));
const { nativeHaptics } = require('../nativeHaptics');

test('plays a light impact that respects the system settings', () => {
  nativeHaptics.playLightImpact();

  expect(nativeModule.trigger).toHaveBeenCalledWith('impactLight', {
    enableVibrateFallback: false,
    ignoreAndroidSystemSettings: false,
  });
});

test('a native failure does not reach the caller', () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  nativeModule.trigger.mockImplementationOnce(() => {
    throw new Error('The haptic engine is not running');
  });

  expect(() => nativeHaptics.playLightImpact()).not.toThrow();
});
