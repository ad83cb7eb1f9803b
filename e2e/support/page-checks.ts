import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Returns the array that collects the page's errors. A refused request is not one. */
export function collectPageErrors(page) {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (
      message.type() === 'error' &&
      !/^(Failed to load resource|WebSocket connection)/.test(message.text())
    )
      errors.push(message.text());
  });
  return errors;
}

/** Runs in the page. Lists text past the right edge, raw values, and targets under 48 pt. */
function findLayoutFaults() {
  const MIN_TARGET_SIZE = 48;
  const RAW_VALUE_PATTERN =
    /\{\{|\bundefined\b|\bNaN\b|(^|\s)\d{4}-\d{2}-\d{2}(T|\s|$)|^[a-z]+([A-Z]\w+|_\w+)$|^[a-z]\w+(\.[a-z]\w{4,})+$/;
  const isShown = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const scrollsHorizontally = (element) =>
    element !== null &&
    (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
      scrollsHorizontally(element.parentElement));

  const faults = [];
  for (const element of [...document.querySelectorAll('[dir="auto"]:not(input, textarea)')].filter(
    isShown,
  )) {
    const text = element.textContent;
    if (element.getBoundingClientRect().right > innerWidth + 1 && !scrollsHorizontally(element))
      faults.push(`Horizontal overflow: ${text}`);
    if (RAW_VALUE_PATTERN.test(text)) faults.push(`Raw value: ${text}`);
  }
  const controlSelector = ['button', 'tab', 'switch', 'checkbox', 'radio', 'slider']
    .map((role) => `[role="${role}"]`)
    .join();
  for (const control of [...document.querySelectorAll(controlSelector)].filter(isShown)) {
    if (Math.min(control.offsetWidth, control.offsetHeight) < MIN_TARGET_SIZE) {
      faults.push(
        `Target of ${control.offsetWidth} × ${control.offsetHeight}: ${control.ariaLabel ?? control.textContent}`,
      );
    }
  }
  return faults;
}

export async function checkLayout(page, captureName) {
  expect.soft(await page.evaluate(findLayoutFaults), `Layout of ${captureName}`).toEqual([]);
}

export async function checkAccessibility(page, captureName) {
  // Keyboard focus of scroll views is a browser matter; a phone scrolls by touch.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .disableRules(['scrollable-region-focusable'])
    // react-native-web removes the role of a sheet that another sheet covers.
    .exclude('[aria-modal]:not([role])')
    .setLegacyMode()
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
    );
  expect.soft(findings, `Accessibility of ${captureName}`).toEqual([]);
}
