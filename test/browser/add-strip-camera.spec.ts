import { rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { getButton, getField } from "./support/account-flows.ts";
import { createLaunchOptions, expect, getActiveScreen, test } from "./support/fixtures.ts";
import { enterNewLocation, openAddStrip, submitSerial, submitStripName, submitWifi } from "./support/pairing-flows.ts";
import { createQrVideo } from "./support/qr-video.ts";

// Chromium reads the file each time the camera starts.
const videoPath = path.join(tmpdir(), `qabas-camera-${process.pid}.y4m`);
test.use({
  launchOptions: createLaunchOptions([
    "--deny-permission-prompts",
    "--use-fake-device-for-media-stream",
    `--use-file-for-fake-video-capture=${videoPath}`,
  ]),
  permissions: ["camera"],
});
// Other launch options need a browser and a server of their own, so one worker runs this whole file.
test.describe.configure({ mode: "default" });
test.afterAll(() => rm(videoPath, { force: true }));

test("acceptance check 2: a scanned strip is added under a new location", async ({ page, server, signIn }) => {
  await writeFile(videoPath, createQrVideo(server.addStrip().serial));
  await signIn();
  await openAddStrip(page);
  await getButton(page, "مسح رمز QR").click();
  await submitWifi(page);
  await enterNewLocation(page, "Work");
  await submitStripName(page, "Office");

  const screen = getActiveScreen(page);
  await expect(screen.getByTestId("outlet-row")).toHaveText([/منفذ 1/, /منفذ 2/, /منفذ 3/, /منفذ 4/]);
  await getButton(page, "رجوع").click();
  await expect(screen.getByTestId("strip-card")).toContainText("Office");
  await expect(screen).toContainText(/Work.*Office/s);
});

test("a QR code that holds no serial is named as such", async ({ page, signIn }) => {
  await writeFile(videoPath, createQrVideo("https://example.com/menu"));
  await signIn();
  await openAddStrip(page);
  await getButton(page, "مسح رمز QR").click();
  await expect(getActiveScreen(page).getByRole("alert")).toContainText("هذا ليس رمز مشترك");
});

test("a serial can still be typed when the camera is denied", async ({ page, context, signIn }) => {
  await writeFile(videoPath, createQrVideo("KS8-00412"));
  await context.clearPermissions();
  await signIn();
  await openAddStrip(page);
  await getButton(page, "مسح رمز QR").click();
  await expect(getActiveScreen(page).getByRole("alert")).toContainText("لم يُسمح باستخدام الكاميرا");

  await submitSerial(page, " ks8-٠٠٤١٢ ");
  await expect(getField(page, "اسم شبكة الواي فاي")).toBeVisible();
  await expect(getActiveScreen(page)).toContainText("KS8-00412");
});
