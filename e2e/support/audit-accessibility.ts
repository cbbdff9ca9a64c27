import type { Page } from '@playwright/test';

import { sizes } from '@/theme/tokens';

const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'switch', 'textbox', 'searchbox'] as const;

/** Describes each control with no role, name or state, or with too small a target. */
function findControlViolations(page: Page): Promise<string[]> {
  const elements = CONTROL_ROLES.reduce(
    (locator, role) => locator.or(page.getByRole(role)),
    page.locator('[tabindex="0"]:not([role="none"], [role="presentation"])'),
  );
  return elements.filter({ visible: true }).evaluateAll(
    (controls, minSize) =>
      controls.flatMap((control) => {
        if (control.closest('[aria-hidden="true"]')) return [];
        const role = control.role ?? (control.tagName === 'DIV' ? null : control.tagName);
        // Icons are glyphs in the Private Use Area, which name nothing.
        const name = control.ariaLabel ?? control.textContent?.replace(/\p{Co}/gu, '').trim();
        const state = role === 'tab' ? control.ariaSelected : control.ariaChecked;
        const { width, height } = control.getBoundingClientRect();
        return [
          role === null && 'has no role',
          !name && 'has no name',
          ['tab', 'radio', 'switch'].includes(role ?? '') && state === null && 'has no state',
          Math.round(Math.min(width, height)) < minSize && `is ${width} × ${height} points`,
        ].flatMap((violation) => (violation ? `${role} "${name}" ${violation}` : []));
      }),
    sizes.touchTarget,
  );
}

/** Describes each text that leaves the screen, or whose line breaks inside a figure's unit. */
function findTextViolations(page: Page): Promise<string[]> {
  return page
    .locator('[dir="auto"]')
    .filter({ visible: true })
    .evaluateAll((texts) =>
      texts.flatMap((text) => {
        if (text.closest('[aria-hidden="true"]')) return [];
        const { left, right } = text.getBoundingClientRect();
        const unit = text.querySelector('span');
        return [
          (left < -1 || right > innerWidth + 1) && 'is wider than the screen',
          unit !== null && unit.getClientRects().length > 1 && 'breaks inside its unit',
        ].flatMap((violation) => (violation ? `text "${text.textContent}" ${violation}` : []));
      }),
    );
}

/** Returns one description for each violation on the screen. */
export async function auditAccessibility(page: Page): Promise<string[]> {
  const hasHeading = (await page.getByRole('heading').count()) > 0;
  const isTooWide = await page.evaluate(() => document.documentElement.scrollWidth > innerWidth);
  return [
    ...(isTooWide ? ['the screen scrolls horizontally'] : []),
    ...(hasHeading ? [] : ['the screen has no heading']),
    ...(await findControlViolations(page)),
    ...(await findTextViolations(page)),
  ];
}
