import {
  LIMITS,
  notificationFilterSchema,
  notificationPatchSchema,
  readAllInputSchema,
  type Notification,
  type NotificationFilter,
  type Page,
} from "@qabas/contract";
import type { Router } from "express";
import { Op } from "sequelize";
import * as z from "zod";
import { requireFound } from "../http/api-error.ts";
import { getCaller } from "../http/caller.ts";
import { parseIdParameter, parseInput } from "../http/request-input.ts";
import type { AlertContext, NotificationRow } from "./models.ts";

const cursorSchema = z.string().regex(/^\d{1,18}$/);
const historyQuerySchema = notificationFilterSchema.extend({ cursor: cursorSchema.optional() });

function serializeNotification(row: NotificationRow): Notification {
  const { id, userId, stripId, ruleType, severity, title, body, read } = row;
  return { id, userId, stripId, ruleType, severity, title, body, createdAt: row.createdAt.toISOString(), read };
}

function buildFilter(userId: string, { stripId }: NotificationFilter): { userId: string; stripId?: string } {
  return stripId ? { userId, stripId } : { userId };
}

export function addNotificationRoutes({ models, live }: AlertContext, router: Router): void {
  async function findOwnedNotification(userId: string, id: string): Promise<NotificationRow> {
    return requireFound(await models.Notification.findOne({ where: { id, userId } }), "notification");
  }

  router.get("/notifications", async (request, response) => {
    const { cursor, ...filter } = parseInput(historyQuerySchema, request.query);
    const rows = await models.Notification.findAll({
      where: { ...buildFilter(getCaller(response).userId, filter), ...(cursor && { sequence: { [Op.lte]: cursor } }) },
      order: [["sequence", "DESC"]],
      limit: LIMITS.pageSize + 1,
    });
    response.json({
      items: rows.slice(0, LIMITS.pageSize).map(serializeNotification),
      nextCursor: rows[LIMITS.pageSize]?.sequence ?? null,
    } satisfies Page<Notification>);
  });

  router.get("/notifications/unread-count", async (request, response) => {
    const filter = buildFilter(getCaller(response).userId, parseInput(notificationFilterSchema, request.query));
    response.json({ count: await models.Notification.count({ where: { ...filter, read: false } }) });
  });

  router.post("/notifications/read-all", async (request, response) => {
    const { userId } = getCaller(response);
    const { throughId, ...filter } = parseInput(readAllInputSchema, request.body);
    const { sequence } = await findOwnedNotification(userId, throughId);
    const where = { ...buildFilter(userId, filter), read: false, sequence: { [Op.lte]: sequence } };
    await models.Notification.update({ read: true }, { where });
    live.notifyChange(userId, { resource: "notifications" });
    response.status(204).end();
  });

  router.patch("/notifications/:id", async (request, response) => {
    const { userId } = getCaller(response);
    const notification = await findOwnedNotification(userId, parseIdParameter(request));
    const patch = parseInput(notificationPatchSchema, request.body);
    await models.Notification.update(patch, { where: { id: notification.id } });
    live.notifyChange(userId, { resource: "notifications" });
    response.json({ ...serializeNotification(notification), ...patch });
  });
}
