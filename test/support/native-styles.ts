import { execFileSync } from 'node:child_process';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

/** Makes `className` work as on an iPhone in every test of the calling file. Jest ignores it otherwise. */
export function enableNativeStyles(): void {
  const css = execFileSync(
    'npx',
    ['tailwindcss', '--input', 'src/app/styles/global.css'],
    {
      env: { ...process.env, NATIVEWIND_OS: 'ios' },
      encoding: 'utf8',
      stdio: 'pipe',
    }
  );
  beforeEach(() => {
    setupAllComponents();
    registerCSS(css);
  });
}
