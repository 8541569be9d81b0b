import type { Page } from '@playwright/test';

/** Returns a list that grows with each error that the page logs or throws. */
export function collectConsoleErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    // Scenes fail requests on purpose, which the browser and Firestore log.
    const isRequestFailure = /Failed to load resource|@firebase\/firestore/.test(message.text());
    if (message.type() === 'error' && !isRequestFailure) errors.push(message.text());
  });
  return errors;
}

/** Runs in the page and describes each layout or accessibility fault of the visible screen. */
export function auditPage(): string[] {
  const MIN_TARGET_SIZE = 43.5;
  const CONTROLS =
    'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  const faults = new Set<string>();
  const elements = [...document.querySelectorAll<HTMLElement>('#root *, [aria-modal] *')].filter(
    (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
  );

  for (const element of elements) {
    const { width, height, left, right } = element.getBoundingClientRect();
    const name = (element.getAttribute('aria-label') ?? element.textContent ?? '').slice(0, 40);
    const isLeafText = element.dir === 'auto' && name !== '';
    const isControl = element.matches(CONTROLS);

    if (element.matches('div[tabindex="0"]:not([role])')) {
      faults.add(`Control "${name}" has no role`);
    }
    if (isControl) {
      if (name.trim() === '') faults.add(`A ${element.role ?? element.tagName} has no label`);
      // Twelve weeks cannot be 44 points each. The sheet that a day opens has full-size arrows.
      const isGridDay = element.dataset.testid === 'grid-day';
      if (Math.min(width, height) < MIN_TARGET_SIZE && !isGridDay) {
        faults.add(`Control "${name}" is ${Math.round(width)}×${Math.round(height)}, under 44`);
      }
    }
    if (
      isLeafText &&
      /\b[a-z]+\.[a-zA-Z]+\.[a-zA-Z]+\b|\{\{/.test(name) &&
      !/www|@|\//.test(name)
    ) {
      faults.add(`Text "${name}" is an untranslated key`);
    }
    if ((isLeafText || isControl) && (right > window.innerWidth + 1 || left < -1)) {
      let ancestor = element.parentElement;
      while (ancestor && !/auto|scroll/.test(getComputedStyle(ancestor).overflowX)) {
        ancestor = ancestor.parentElement;
      }
      if (!ancestor) faults.add(`"${name}" overflows the screen`);
    }
  }
  return [...faults];
}
