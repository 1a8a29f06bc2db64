import { expect, getActiveScreen, test } from "./support/fixtures.ts";

const ADD_STRIP_SCRIPT = /AddStripScreen-.*\.js$/;

test("Add Strip opens offline, though it was never opened before", async ({ page, context, signIn }) => {
  await Promise.all([
    page.waitForEvent("requestfinished", (request) => ADD_STRIP_SCRIPT.test(request.url())),
    signIn(),
  ]);
  await context.setOffline(true);

  await page.getByRole("button", { name: "إضافة مشترك كهربائي" }).click();
  await expect(getActiveScreen(page).getByRole("textbox")).toBeVisible();
});

test("a screen whose script failed to load opens after a retry", async ({ page, signIn }) => {
  await page.route(ADD_STRIP_SCRIPT, (route) => route.abort());
  const waitForFailure = () => page.waitForEvent("requestfailed", (request) => ADD_STRIP_SCRIPT.test(request.url()));
  await Promise.all([waitForFailure(), signIn()]);
  await Promise.all([waitForFailure(), page.getByRole("button", { name: "إضافة مشترك كهربائي" }).click()]);

  await page.unroute(ADD_STRIP_SCRIPT);
  await getActiveScreen(page).getByRole("button", { name: "المحاولة" }).click();
  await expect(getActiveScreen(page).getByRole("textbox")).toBeVisible();
});
