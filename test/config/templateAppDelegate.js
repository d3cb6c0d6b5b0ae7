import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** The AppDelegate.swift that `expo prebuild` starts from. */
export const TEMPLATE_APP_DELEGATE = execFileSync(
  'tar',
  ['-xzOf', 'template.tgz', 'package/ios/HelloWorld/AppDelegate.swift'],
  { cwd: path.dirname(require.resolve('expo/package.json')), encoding: 'utf8' },
);

/** Resolves to the Swift source `contents` after the config plugin `withPlugin` has changed it. */
export async function applyAppDelegatePlugin(withPlugin, contents) {
  const { mods } = withPlugin({});
  const { modResults } = await mods.ios.appDelegate({ modRequest: {}, modResults: { contents } });
  return modResults.contents;
}
