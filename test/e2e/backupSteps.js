export async function pickFile(app, page, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await app.press('Choose backup file');
  await (await fileChooser).setFiles(files);
}

export async function enterCode(app, page, code) {
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(code);
  await app.press('Continue');
}

export function getShownCode(page) {
  return page.getByRole('group', { name: /^Recovery code/ }).innerText();
}
