import type { Run } from "@qabas/contract";
import { api, postWithDeadline } from "./client";

export type StartRun = (subjectId: string, runId: string, deadline: string) => Promise<Run>;

function createRunStarter(getPath: (subjectId: string) => string): StartRun {
  return (subjectId, runId, deadline) => postWithDeadline(getPath(subjectId), { runId }, deadline);
}

export const runsApi = {
  list: (): Promise<Run[]> => api.get("/runs"),
  get: (runId: string): Promise<Run> => api.get(`/runs/${encodeURIComponent(runId)}`),
  startMode: createRunStarter((modeId) => `/modes/${modeId}/run`),
  startStripAllOff: createRunStarter((stripId) => `/strips/${stripId}/all-off`),
  startLocationAllOff: createRunStarter((locationId) => `/locations/${locationId}/all-off`),
  startRetry: createRunStarter((runId) => `/runs/${runId}/retry`),
};
