import { createNameSchema } from "@qabas/contract";
import { expect, test } from "vitest";
import { describeIssue } from "./issue-text";

function describeName(name: unknown) {
  return describeIssue(createNameSchema(3).safeParse(name).error!.issues[0]!);
}

test("an issue's count picks the plural form", () => {
  expect(describeName("مطبخ")).toBe("الحد الأقصى 3 أحرف.");
});

test("zod's own English message is replaced", () => {
  expect(describeName(7)).toBe("هذه القيمة غير صالحة.");
});
