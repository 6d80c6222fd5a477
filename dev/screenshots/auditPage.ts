import type { Page } from 'playwright-core';
import { TOUCH_TARGET_SIZE } from '../../src/styles/metrics';

// The callbacks of `evaluateAll` run in the browser, so they use only their own parameters.

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab', 'textbox'] as const;
const ROLE_SELECTOR = [
  'button, a[href], input, textarea',
  ...CONTROL_ROLES.map(role => `[role="${role}"]`),
].join(', ');
/** react-native-web makes every `Pressable` focusable, with or without a role. */
const CONTROL_SELECTOR = `${ROLE_SELECTOR}, [tabindex="0"]`;
/** Subtrees that a screen reader skips, and the preview's stand-in for system dialogs. */
const EXCLUDED_SELECTOR = '[aria-hidden="true"], .system-alert';
/** An icon font's glyph is not a name. */
const EMPTY_NAME_PATTERN = /^[^\p{L}\p{N}]*$/u;

function listControls(page: Page) {
  const visibleControls = page.locator(CONTROL_SELECTOR).filter({ visible: true });
  return visibleControls.evaluateAll(
    (elements: HTMLElement[], { roleSelector, excludedSelector }) =>
      elements
        .filter(element => element.closest(excludedSelector) === null)
        .map(element => ({
          description: (element.ariaLabel || element.innerText || element.outerHTML).slice(0, 80),
          hasRole: element.matches(roleSelector),
          isNested: Boolean(element.parentElement?.closest(roleSelector)),
          width: element.offsetWidth,
          height: element.offsetHeight,
        })),
    { roleSelector: ROLE_SELECTOR, excludedSelector: EXCLUDED_SELECTOR },
  );
}

async function auditControls(page: Page): Promise<string[]> {
  const problems: string[] = [];
  for (const { description, hasRole, isNested, width, height } of await listControls(page)) {
    const subject = `Control ${JSON.stringify(description)}`;
    if (!hasRole) {
      problems.push(`${subject} has no role`);
    }
    if (isNested) {
      problems.push(`${subject} is nested in another control`);
    }
    if (Math.min(width, height) < TOUCH_TARGET_SIZE) {
      problems.push(`${subject} is ${width}×${height}, under ${TOUCH_TARGET_SIZE} points`);
    }
  }
  return problems;
}

async function auditNames(page: Page): Promise<string[]> {
  const unnamedControls = CONTROL_ROLES.map(role =>
    page.getByRole(role, { name: EMPTY_NAME_PATTERN }),
  ).reduce((union, locator) => union.or(locator));
  return unnamedControls
    .filter({ visible: true })
    .evaluateAll(elements =>
      elements.map(({ outerHTML }) => `Control has no accessible name: ${outerHTML.slice(0, 200)}`),
    );
}

/** A vertical `ScrollView` clips its overflow instead of widening the page, so it is checked too. */
function auditOverflow(page: Page): Promise<string[]> {
  return page.locator('html, body, div').evaluateAll((elements: HTMLElement[]) =>
    elements
      .filter(element => {
        const { overflowX, overflowY } = getComputedStyle(element);
        const isVerticalScrollView = overflowX === 'hidden' && overflowY === 'auto';
        return isVerticalScrollView || element.matches('html, body, #root');
      })
      .filter(({ scrollWidth, clientWidth }) => scrollWidth > clientWidth)
      .map(
        ({ scrollWidth, clientWidth, innerText }) =>
          `Content ${JSON.stringify(innerText.slice(0, 40))} overflows horizontally: ` +
          `scrollWidth ${scrollWidth} > clientWidth ${clientWidth}`,
      ),
  );
}

/** Returns the accessibility and layout problems of what the page currently renders. */
export async function auditPage(page: Page): Promise<string[]> {
  const problems = await Promise.all([auditControls(page), auditNames(page), auditOverflow(page)]);
  return problems.flat();
}
