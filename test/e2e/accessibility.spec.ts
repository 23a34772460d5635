import { AxeBuilder } from "@axe-core/playwright";
import type { Locator } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { findClippedText } from "./support/layout";
import { SCREEN_TOURS, waitUntilLoaded } from "./support/screen-tour";

const MAX_TAB_PRESSES = 80;

for (const tour of SCREEN_TOURS) {
  test(`accessibility: axe finds nothing serious in either theme (${tour.name})`, async ({ app, page }) => {
    await app.launch({ sampleResponseCount: tour.sampleResponseCount });
    await tour.run(app, async (screenName) => {
      for (const colorScheme of ["light", "dark"] as const) {
        await page.emulateMedia({ colorScheme });
        await waitUntilLoaded(app);
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const seriousViolations = violations
          .filter(({ impact }) => impact === "serious" || impact === "critical")
          .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
        expect.soft(seriousViolations, `${screenName}, ${colorScheme}`).toEqual([]);
      }
    });
  });

  test(`accessibility: nothing is clipped at 320 pt and the largest text size (${tour.name})`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await app.launch({ sampleResponseCount: tour.sampleResponseCount, hasLargestText: true });
    await tour.run(app, async (screenName) => {
      await waitUntilLoaded(app);
      expect.soft(await findClippedText(page.locator("body")), screenName).toEqual([]);
    });
  });
}

async function activateByKeyboard(control: Locator) {
  await control.waitFor();
  const { keyboard } = control.page();
  for (let count = 0; count < MAX_TAB_PRESSES; count++) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await keyboard.press("Tab");
  }
  await expect(control).toBeFocused();
  await keyboard.press("Enter");
}

test("accessibility: a test can be taken by keyboard", async ({ app, page }) => {
  await app.launchAsNewStudent("middle");
  await activateByKeyboard(page.getByRole("tab", { name: "Practice" }));
  await activateByKeyboard(app.getButton(/^Mini Test 1,/));
  for (const questionCount of [3, 4, 3]) {
    await activateByKeyboard(app.getButton(/^Start (test|now)$/));
    for (let count = 0; count < questionCount; count++) {
      await activateByKeyboard(app.getChoices().nth((await app.readQuestion()).correctIndex));
      await activateByKeyboard(app.getButton(/^(Next|Finish)$/));
    }
    await activateByKeyboard(app.getButton("End section"));
  }

  await expect(app.getGroup("Score after penalty")).toContainText("10.00");
});
