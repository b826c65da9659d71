/** Searches in the console's field called `label`, and selects the first result. */
async function selectSearchResult(page, label, text) {
  await page.getByRole('combobox', { name: label, exact: true }).fill(text);
  await page.getByRole('listbox').getByRole('option', { disabled: false }).first().click();
}

/** Fills the open "Book for a caller" dialog with a ride from Chantemerle to Briançon station. */
export async function enterRoute(page) {
  await selectSearchResult(page, 'From', 'Chantemerle');
  await selectSearchResult(page, 'To', 'Briançon station');
}

export async function enterCallerRide(page, customerText) {
  await page.getByRole('button', { name: 'Book for a caller' }).click();
  await selectSearchResult(page, 'Customer', customerText);
  await enterRoute(page);
}
