/* global document, window */
import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';

const MIN_TOUCH_SIZE = 44;
const REPORTED_IMPACTS = ['serious', 'critical'];
const CONTROL_SELECTOR = [
  ...['button', 'checkbox', 'radio', 'switch', 'tab'].map(
    role => `[role="${role}"]`,
  ),
  'input',
  'textarea',
].join();

/** Resolves once no view's opacity or transform differs between two polls. */
const waitForTransitions = page =>
  page.waitForFunction(
    state => {
      const {previousValues} = state;
      state.previousValues = [...document.querySelectorAll('div')]
        .map(({style}) => style.opacity + style.transform)
        .join();
      return state.previousValues === previousValues;
    },
    {},
    {polling: 100},
  );

const findAxeViolations = async (page, options) => {
  // By default, AxeBuilder evaluates axe's 1 MB of source again for every analysis.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const {violations} = await new AxeBuilder({
    page,
    axeSource: isAxeLoaded ? 'undefined' : undefined,
  })
    .options({resultTypes: ['violations'], ...options})
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({impact}) => REPORTED_IMPACTS.includes(impact))
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
};

const findSmallTargets = page =>
  page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .filter(
          control =>
            control.checkVisibility({visibilityProperty: true}) &&
            !control.closest('[aria-hidden="true"]'),
        )
        .map(
          ({ariaLabel, textContent, offsetWidth, offsetHeight, dataset}) => ({
            name: ariaLabel ?? textContent,
            width: offsetWidth + Number(dataset.hitSlopWidth ?? 0),
            height: offsetHeight + Number(dataset.hitSlopHeight ?? 0),
          }),
        )
        .filter(({width, height}) => Math.min(width, height) < minSize)
        .map(
          ({name, width, height}) => `target: ${name} is ${width}x${height}`,
        ),
    MIN_TOUCH_SIZE,
  );

/** Fails the test, without ending it, on a serious axe violation in either theme or a touch target under 44 dp. */
export const auditScreen = async (page, name) => {
  await page.emulateMedia({colorScheme: 'light'});
  await expect(
    page.getByRole('progressbar', {name: 'Loading'}).first(),
  ).not.toBeInViewport();
  await waitForTransitions(page);
  const problems = [
    ...(await findSmallTargets(page)),
    ...(await findAxeViolations(page)),
  ];
  await page.emulateMedia({colorScheme: 'dark'});
  await waitForTransitions(page);
  problems.push(
    ...(await findAxeViolations(page, {runOnly: ['color-contrast']})),
  );
  expect.soft(problems, name).toEqual([]);
};
