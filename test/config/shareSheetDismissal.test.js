import withShareSheetDismissal from '../../plugins/withShareSheetDismissal';
import { applyAppDelegatePlugin, TEMPLATE_APP_DELEGATE } from './templateAppDelegate';

const applyPlugin = (contents) => applyAppDelegatePlugin(withShareSheetDismissal, contents);

test("adds the background handler to the AppDelegate class of Expo's template", async () => {
  const [, appDelegateClass] = (await applyPlugin(TEMPLATE_APP_DELEGATE)).split(/^class /m);
  expect(appDelegateClass).toMatch(
    /^ {2}public override func applicationDidEnterBackground.*rootController\.dismiss/ms,
  );
});

test("Expo's template has no background handler that the plugin would redeclare", () => {
  expect(TEMPLATE_APP_DELEGATE).not.toContain('applicationDidEnterBackground');
});

test('changes nothing on a second prebuild', async () => {
  const appDelegate = await applyPlugin(TEMPLATE_APP_DELEGATE);
  expect(await applyPlugin(appDelegate)).toBe(appDelegate);
});
