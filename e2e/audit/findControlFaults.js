/** Runs in the page. Returns one message per visible control that lacks a role, a name or a 44-point target. */
export function findControlFaults() {
  const MIN_TARGET_SIZE = 43.5;
  const CONTROL_ROLES = ['button', 'link', 'tab', 'switch', 'checkbox', 'radio', 'slider'];
  const ICON_GLYPHS = /\p{Private_Use}/gu;
  const selector = ['input', 'textarea', '[tabindex="0"]', ...CONTROL_ROLES.map((role) => `[role="${role}"]`)].join(
    ',',
  );

  function describeFault(control) {
    const name = (control.getAttribute('aria-label') ?? control.innerText).replace(ICON_GLYPHS, '').trim();
    const {width, height} = control.getBoundingClientRect();
    if (name === '') {
      return `Unlabelled control: ${control.outerHTML.slice(0, 120)}`;
    }
    if (!control.matches('input, textarea, [role]')) {
      return `Control without a role: "${name}"`;
    }
    return Math.min(width, height) < MIN_TARGET_SIZE
      ? `Target of ${width.toFixed(0)} × ${height.toFixed(0)}: "${name}"`
      : null;
  }

  // A modal's focus trap is an empty element without a height.
  const isExposed = (element) => element.offsetHeight > 0 && !element.closest('[aria-hidden="true"]');
  return [...document.querySelectorAll(selector)].filter(isExposed).map(describeFault).filter(Boolean);
}
