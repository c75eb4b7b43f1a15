/** Returns the visible control named `name`, a whole string or a pattern. Covered screens are ignored. */
export function getControl(page, name, role = 'button') {
  return page.getByRole(role, {name, exact: true}).last();
}

export function pressControl(page, name, role = 'button') {
  return getControl(page, name, role).click();
}

/** Returns the visible elements that contain `text`, a substring or a pattern. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({visible: true});
}

/** Waits until `text` is on screen, and returns the whole text of its element. */
export function waitForText(page, text) {
  return getVisibleText(page, text).last().innerText();
}

export function waitForScreen(page, routeName) {
  return page.getByTestId(`${routeName}Screen`).waitFor();
}
