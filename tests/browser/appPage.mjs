export const getButton = (page, name) => page.getByRole('button', { name, exact: true });
export const getTextbox = (page, name) => page.getByRole('textbox', { name, exact: true });

export async function openTab(page, title) {
  await page.getByRole('tab', { name: new RegExp(`^${title}`) }).click();
}

export async function openList(page, listName) {
  await page.getByRole('button', { name: `${listName},` }).click();
}

/** Opens the app and signs in as `googleAccount` (`{sub, name}`), which must have a profile. */
export async function signIn(page, googleAccount) {
  await page.goto('/');
  await getButton(page, 'Continue with Google').click();
  await getTextbox(page, 'Other account id').fill(googleAccount.sub);
  await getTextbox(page, 'Other account id').press('Enter');
  await page.getByRole('heading', { name: 'To-Do' }).waitFor();
}

export async function addTask(page, text) {
  const input = page.getByRole('textbox', { name: 'Add a task' });
  await input.fill(text);
  await input.press('Enter');
}

/** Presses the button whose name starts with `label`, whatever value follows it. */
export async function pressRow(page, label) {
  await page.getByRole('button', { name: new RegExp(`^${label}`) }).click();
}
