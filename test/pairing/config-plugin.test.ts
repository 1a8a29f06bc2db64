import { mkdir, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { compileModsAsync } from "expo/config-plugins.js";
import { afterAll, expect, test } from "vitest";
import withStripHotspots from "../../app/plugins/with-strip-hotspots.js";
import { STRIP_SETUPS } from "../../app/src/services/pairing/strip-setups.ts";

const hotspotAddresses = [...new Set(Object.values(STRIP_SETUPS).map((setup) => new URL(setup.hotspotUrl).hostname))];
const projectRoot = await mkdtemp(path.join(tmpdir(), "qabas-plugin-"));
afterAll(() => rm(projectRoot, { recursive: true }));

function createConfig() {
  return withStripHotspots({ name: "Qabas", slug: "qabas" });
}

test("an Android release build allows plain HTTP to the hotspot addresses alone", async () => {
  const sourceDirectory = path.join(projectRoot, "android/app/src/main");
  const manifestPath = path.join(sourceDirectory, "AndroidManifest.xml");
  await mkdir(sourceDirectory, { recursive: true });
  await writeFile(manifestPath, '<manifest><application android:name=".MainApplication" /></manifest>');
  await compileModsAsync(createConfig(), { projectRoot, platforms: ["android"] });

  const [, resource] = /android:networkSecurityConfig="@(.+?)"/.exec(await readFile(manifestPath, "utf8"))!;
  const xml = await readFile(path.join(sourceDirectory, `res/${resource}.xml`), "utf8");
  expect(xml).toContain('<base-config cleartextTrafficPermitted="false" />');
  expect(xml.match(/[^>]+(?=<\/domain>)/g)).toEqual(hotspotAddresses);
});

test("iOS has a transport exception for each hotspot address, and no general one", async () => {
  const { ios } = await compileModsAsync(createConfig(), { projectRoot, platforms: ["ios"], introspect: true });
  const { NSAllowsArbitraryLoads, NSExceptionDomains } = ios!.infoPlist!.NSAppTransportSecurity;
  expect([NSAllowsArbitraryLoads, Object.keys(NSExceptionDomains)]).toEqual([false, hotspotAddresses]);
});
