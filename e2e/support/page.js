// Locators and navigation that every spec shares. `scope` is a page or a locator.

export const getButton = (scope, name) => scope.getByRole('button', { name });

export const getExactButton = (scope, name) => scope.getByRole('button', { name, exact: true });

/** Clicks the first button whose name matches `name`. */
export const clickButton = (scope, name) => getButton(scope, name).first().click();

/** Earlier screens of the app's stack stay in the page, hidden. */
export const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Opens the app's route `name` directly. */
export function navigateTo(page, name, params) {
  return page.evaluate((route) => window.preview.navigationRef.navigate(...route), [name, params]);
}
