import { expect } from '@playwright/test';
import axe from 'axe-core';

const SIZES = {
  phone: { width: 390, textSize: 100 },
  smallPhone: { width: 320, textSize: 100 },
  largeText: { width: 320, textSize: 200 },
  desk: { width: 1280, textSize: 100 },
};

/** Runs in the page. */
function layoutFaults() {
  const faults = [];
  const CONTROLS =
    'button, input, textarea, a, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';
  for (const element of document.querySelectorAll('#root *')) {
    const box = element.getBoundingClientRect();
    if (
      box.width === 0 ||
      !element.checkVisibility({ visibilityProperty: true }) ||
      element.closest('svg')
    )
      continue;
    const fault = (what) =>
      faults.push(`${what}: ${(element.ariaLabel ?? element.textContent).slice(0, 40)}`);
    const hasText = [...element.childNodes].some(
      (node) => node.nodeType === Node.TEXT_NODE && node.data.trim(),
    );
    const isControl = element.matches(CONTROLS);
    if (isControl && Math.min(box.width, box.height) < 47.5) fault('target under 48 px');
    if (hasText && parseFloat(getComputedStyle(element).fontSize) < 12) fault('text under 12 px');
    if ((hasText || isControl) && (box.left < -0.5 || box.right > innerWidth + 0.5))
      fault('off the side');
    if (hasText && element.scrollWidth > element.clientWidth + 1) fault('cut off');
  }
  if (document.documentElement.scrollWidth > innerWidth) faults.push('the page scrolls sideways');
  return faults;
}

export async function findAxeViolations(page) {
  // Compiling axe takes longer than running it, so each document gets it once.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`);
  });
}

/** Checks the layout at each of `SIZES`, and runs axe at `axeSize`. Saves images to the `SCREENSHOTS` directory, if set. */
export async function checkScreen(page, name, axeSize) {
  for (const [size, { width, textSize }] of Object.entries(SIZES)) {
    await page.setViewportSize({ width, height: 844 });
    await page.evaluate(async (percent) => {
      document.documentElement.style.fontSize = `${percent}%`;
      for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    }, textSize);
    expect.soft(await page.evaluate(layoutFaults), `${name}, ${size}`).toEqual([]);
    if (size === axeSize)
      expect.soft(await findAxeViolations(page), `${name}, ${size}`).toEqual([]);
    if (process.env.SCREENSHOTS)
      await page.screenshot({
        path: `${process.env.SCREENSHOTS}/${size}-${name.replace(/\W+/g, '-')}.png`,
      });
  }
  await page.evaluate(() => (document.documentElement.style.fontSize = ''));
  await page.setViewportSize({ width: SIZES.phone.width, height: 844 });
}
