import type { Page } from "@qabas/contract";
import { useState } from "react";
import { createResourceStore, type ResourceName } from "./resource-store";

export interface PagedResource<Item> {
  items: Item[] | undefined;
  /** Why the last load failed, or `null`. */
  error: unknown;
  isLoading: boolean;
  hasMore: boolean;
  reload: () => Promise<void>;
  /** Appends the next page. Does nothing at the end of the list or while that page is loading. */
  loadMore: () => Promise<void>;
}

export interface PagedResourceStore<Item, Key> {
  usePages: (key: Key) => PagedResource<Item>;
  updateItems: (key: Key, update: (items: Item[]) => Item[]) => void;
  reload: (key: Key) => Promise<void>;
}

interface PagedResourceOptions<Item, Key> {
  loadPage: (key: Key, cursor: string | undefined) => Promise<Page<Item>>;
  reloadOn?: readonly ResourceName[];
}

interface LoadedPages<Item> extends Page<Item> {
  pageCount: number;
}

function appendPage<Item>(loaded: LoadedPages<Item>, page: Page<Item>): LoadedPages<Item> {
  return { items: [...loaded.items, ...page.items], nextCursor: page.nextCursor, pageCount: loaded.pageCount + 1 };
}

/** A resource store for a list that is read page by page, newest first. */
export function createPagedResourceStore<Item, Key = void>({
  loadPage,
  reloadOn,
}: PagedResourceOptions<Item, Key>): PagedResourceStore<Item, Key> {
  const store = createResourceStore<LoadedPages<Item>, Key>({ load: reloadPages, reloadOn });

  // Reads as many pages as were loaded, so that a reload keeps the scroll position.
  async function reloadPages(key: Key): Promise<LoadedPages<Item>> {
    let loaded = { ...(await loadPage(key, undefined)), pageCount: 1 };
    while (loaded.nextCursor !== null && loaded.pageCount < (store.getData(key)?.pageCount ?? 1)) {
      loaded = appendPage(loaded, await loadPage(key, loaded.nextCursor));
    }
    return loaded;
  }

  function usePages(key: Key): PagedResource<Item> {
    const { data, error, isLoading, reload } = store.useResource(key);
    // Applies only while `base` is the current data, so a reload discards a failed request.
    const [request, setRequest] = useState<{ base: LoadedPages<Item>; error: unknown }>();
    const currentRequest = request?.base === data ? request : undefined;
    const isLoadingMore = currentRequest?.error === null;

    async function loadMore(): Promise<void> {
      const cursor = data?.nextCursor;
      if (!cursor || isLoadingMore) return;
      setRequest({ base: data, error: null });
      try {
        const page = await loadPage(key, cursor);
        store.updateData(key, (loaded) => (loaded.nextCursor === cursor ? appendPage(loaded, page) : loaded));
      } catch (pageError) {
        setRequest({ base: data, error: pageError });
      }
    }

    return {
      items: data?.items,
      error: error ?? currentRequest?.error ?? null,
      isLoading: isLoading || isLoadingMore,
      hasMore: Boolean(data?.nextCursor),
      reload,
      loadMore,
    };
  }

  return {
    usePages,
    updateItems: (key, update) => store.updateData(key, (loaded) => ({ ...loaded, items: update(loaded.items) })),
    reload: store.reload,
  };
}
