import { expect, test } from "vitest";
import { matchesTopic } from "./topic-filter.ts";

const TOPIC = "strips/A/command";

test.each([TOPIC, "#", "strips/#", "strips/A/#", "strips/A/command/#", "strips/+/command", "+/+/+", "+/#"])(
  "%s covers the command topic",
  (filter) => expect(matchesTopic(filter, TOPIC)).toBe(true),
);

test.each(["strips/A", "strips/+", "strips/B/#", "strips/a/command", "strips/A/command/+", "+/+/+/+/#", "$SYS/#"])(
  "%s does not cover the command topic",
  (filter) => expect(matchesTopic(filter, TOPIC)).toBe(false),
);
