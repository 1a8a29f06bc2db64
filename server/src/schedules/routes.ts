import { scheduleInputSchema, schedulePatchSchema, timerInputSchema } from "@qabas/contract";
import type { Router } from "express";
import { getCaller } from "../http/caller.ts";
import { parseIdParameter, parseInput, parseOutletIndexParameter } from "../http/request-input.ts";
import type { ScheduleService } from "./schedule-service.ts";
import type { TimerService } from "./timer-service.ts";

export function addScheduleRoutes(router: Router, schedules: ScheduleService): void {
  router.get("/strips/:id/schedules", async (request, response) => {
    response.json(await schedules.listSchedules(getCaller(response).userId, parseIdParameter(request)));
  });

  router.post("/strips/:id/schedules", async (request, response) => {
    const input = parseInput(scheduleInputSchema, request.body);
    const schedule = await schedules.createSchedule(getCaller(response).userId, parseIdParameter(request), input);
    response.status(201).json(schedule);
  });

  router.patch("/schedules/:id", async (request, response) => {
    const patch = parseInput(schedulePatchSchema, request.body);
    response.json(await schedules.updateSchedule(getCaller(response).userId, parseIdParameter(request), patch));
  });

  router.delete("/schedules/:id", async (request, response) => {
    await schedules.deleteSchedule(getCaller(response).userId, parseIdParameter(request));
    response.status(204).end();
  });
}

export function addTimerRoutes(router: Router, timers: TimerService): void {
  router.get("/strips/:id/timers", async (request, response) => {
    response.json(await timers.listTimers(getCaller(response).userId, parseIdParameter(request)));
  });

  router.put("/strips/:id/outlets/:index/timer", async (request, response) => {
    const input = parseInput(timerInputSchema, request.body);
    const { userId } = getCaller(response);
    response.json(await timers.setTimer(userId, parseIdParameter(request), parseOutletIndexParameter(request), input));
  });

  router.delete("/timers/:id", async (request, response) => {
    await timers.cancelTimer(getCaller(response).userId, parseIdParameter(request));
    response.status(204).end();
  });
}
