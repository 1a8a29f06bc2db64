import type { Mode, ModeInput } from "@qabas/contract";
import { modesApi } from "../api/modes";
import { createResourceStore, type Resource } from "./resource-store";
import { upsertById } from "./upsert";

export const modesStore = createResourceStore<Mode[]>({
  load: modesApi.list,
  reloadOn: ["modes"],
  permanentKeys: [undefined],
});

export function useModes(): Resource<Mode[]> {
  return modesStore.useResource();
}

/** Creates a mode, or replaces the one with `modeId`. */
export async function saveMode(input: ModeInput, modeId?: string): Promise<Mode> {
  const mode = await (modeId === undefined ? modesApi.create(input) : modesApi.replace(modeId, input));
  modesStore.updateData(undefined, (modes) => upsertById(modes, mode));
  return mode;
}

export async function deleteMode(modeId: string): Promise<void> {
  await modesApi.delete(modeId);
  modesStore.updateData(undefined, (modes) => modes.filter((mode) => mode.id !== modeId));
}
