import { execFileSync } from 'node:child_process';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';

// With these mocks, metro.config.js exports the options that it passes to NativeWind.
jest.mock('expo/metro-config', () => ({ getDefaultConfig: () => ({}) }));
jest.mock('nativewind/metro', () => ({
  withNativeWind: (_config: unknown, options: unknown) => options,
}));

/** Compiles the app's classes to native style rules, as Metro does for a phone. */
export function compileNativeStyles(platform: string) {
  const { input, inlineRem } = jest.requireActual<{ input: string; inlineRem?: number }>(
    '../../../metro.config',
  );
  const css = execFileSync(
    'node_modules/.bin/tailwindcss',
    ['--input', input, '--no-autoprefixer'],
    {
      env: { ...process.env, NATIVEWIND_OS: platform },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  return cssToReactNativeRuntime(css, { inlineRem, ignorePropertyWarningRegex: ['^--tw-'] });
}
