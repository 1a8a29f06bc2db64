// Renders every PNG in assets/ from assets/mark.svg. Needs `chromium` on PATH.
import { execFileSync } from "node:child_process";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { chromium } from "@playwright/test";

const ASSET_DIRECTORY = path.join(import.meta.dirname, "../assets");
const ICON_BACKGROUND = "background: radial-gradient(circle at 50% 62%, #0f4452, #002b36 70%)";
const WHITE_SILHOUETTE = "filter: brightness(0) invert(1)";

// Android masks an adaptive icon down to a circle of 61% of its width.
const ICONS = [
  { name: "icon", size: 1024, markPercent: 68, style: ICON_BACKGROUND },
  { name: "adaptive-icon", size: 1024, markPercent: 48, style: "" },
  { name: "monochrome-icon", size: 1024, markPercent: 48, style: WHITE_SILHOUETTE },
  { name: "mark", size: 512, markPercent: 100, style: "" },
  { name: "notification-icon", size: 96, markPercent: 96, style: WHITE_SILHOUETTE },
  { name: "favicon", size: 96, markPercent: 80, style: `${ICON_BACKGROUND}; border-radius: 22%` },
];

const mark = await readFile(path.join(ASSET_DIRECTORY, "mark.svg"), "utf8");
const browser = await chromium.launch({ executablePath: execFileSync("which", ["chromium"]).toString().trim() });
const page = await browser.newPage();

for (const { name, size, markPercent, style } of ICONS) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>body { margin: 0 } svg { width: ${markPercent}% }</style>
    <div style="height: 100vh; display: grid; place-items: center; ${style}">${mark}</div>`);
  await page.screenshot({ path: path.join(ASSET_DIRECTORY, `${name}.png`), omitBackground: true });
}

await browser.close();
