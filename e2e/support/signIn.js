export async function enterEmail(page, email) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('6-digit code').waitFor();
}

export async function signInWithCode(page, server, email) {
  await enterEmail(page, email);
  const [mail] = await server.get('/dev/mail');
  await page.getByLabel('6-digit code').fill(mail.body.match(/\d{6}/)[0]);
}

export async function signUp(page, server, { email, name, phone }) {
  await signInWithCode(page, server, email);
  await page.getByLabel('Full name').fill(name);
  await page.getByLabel('Mobile number').fill(phone);
  await page.getByRole('button', { name: 'Create my account' }).click();
}
