import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './fixtures';
import { tour } from './tour';

for (const [language, colorScheme] of [
  ['en', 'light'],
  ['ar', 'dark'],
] as const) {
  test.describe(`${language}, ${colorScheme}`, () => {
    test.use({ language, colorScheme });

    test('axe finds nothing serious on any screen, and every control is 44 px', async ({ app, page }) => {
      test.slow();
      await tour(app, async (screen) => {
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        expect
          .soft(
            serious.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`),
            screen,
          )
          .toEqual([]);

        const tooSmall = await page
          .locator('button, input, textarea, [role=tab], [role=radio], [role=switch], [role=checkbox]')
          .evaluateAll((controls) =>
            controls
              .filter(({ offsetWidth, offsetHeight }) => offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < 44)
              .map((control) => control.ariaLabel ?? control.textContent),
          );
        expect.soft(tooSmall, screen).toEqual([]);
      });
    });
  });
}
