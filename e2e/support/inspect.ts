import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

/** Runs in the page. The words of a passage are inline targets, as wide as they happen to be. */
function layoutFaults(root) {
  const frame = root.getBoundingClientRect();
  const faults = [];
  for (const element of root.querySelectorAll('*')) {
    const box = element.getBoundingClientRect();
    if (box.width === 0 || element.closest('svg')) continue;
    const name = element.ariaLabel ?? element.textContent.slice(0, 40);
    const isTarget = element.matches(
      'button, input, textarea, [role=radio], [role=switch], [role=checkbox]',
    );
    const isWord = element.dataset.testid?.startsWith('word-');
    if (isTarget && (box.height < 43.9 || (box.width < 43.9 && !isWord)))
      faults.push(`too small: ${name}`);
    if (box.left < frame.left - 1 || box.right > frame.right + 1)
      faults.push(`off the edge: ${name}`);
  }
  return faults;
}

/** Holds the screen to WCAG 2.1 AA and to its frame, and keeps a picture of it under test-results/. */
export async function inspect(page, phone, name) {
  const onTop = (await page.locator('[aria-modal]').count()) > 0 ? '[aria-modal]' : '.phone .app';
  await phone.app.screenshot({
    path: test.info().outputPath(`${name}.png`),
    animations: 'disabled',
  });

  const { violations } = await new AxeBuilder({ page })
    .include(onTop)
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .setLegacyMode()
    .analyze();
  const broken = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft([...broken, ...(await page.locator(onTop).evaluate(layoutFaults))], name).toEqual([]);
}
