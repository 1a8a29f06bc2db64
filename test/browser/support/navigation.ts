import { expect, type Locator, type Page } from "@playwright/test";
import type { Session } from "@qabas/contract";

const TAB_TITLES = {
  Home: "الرئيسية",
  Favourites: "المفضلة",
  Modes: "الأوضاع",
  Alerts: "التنبيهات",
  Settings: "الإعدادات",
} as const;
type TabName = keyof typeof TAB_TITLES;

/**
 * The top screen of the selected tab. Other tabs stay mounted off screen, where Playwright counts them as visible.
 * Sheets, dialogs, toasts and the connection banner are outside it.
 */
export function getActiveScreen(page: Page): Locator {
  return page.locator('[data-testid="screen"]:not([aria-hidden="true"] *):visible');
}

/** `tab` is a route name or a tab's title. */
export async function openTab(page: Page, tab: TabName | (typeof TAB_TITLES)[TabName]): Promise<Locator> {
  const name = TAB_TITLES[tab as TabName] ?? tab;
  const button = page.getByRole("tab", { name });
  await button.click();
  await expect(button).toHaveAttribute("aria-selected", "true");
  return getActiveScreen(page);
}

/** Stores the session as the app does, and opens Home. */
export async function openSignedInApp(page: Page, { token, user }: Session): Promise<void> {
  const storedState = JSON.stringify({ session: { token, user }, unrevokedTokens: [] });
  const initScript = await page.addInitScript((value) => localStorage.setItem("qabas.session", value), storedState);
  await page.goto("/");
  // It would undo a sign-out at the next reload.
  await initScript.dispose();
  await expect(page.getByRole("tab", { name: TAB_TITLES.Home })).toBeVisible();
}
