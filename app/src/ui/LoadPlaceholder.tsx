import type { ComponentProps, ReactElement } from "react";
import { describeError } from "../text/error-text";
import { ErrorState } from "./ErrorState";
import { Shimmer } from "./Shimmer";

export interface LoadPlaceholderProps extends ComponentProps<typeof Shimmer> {
  /** Why the last load failed, or `null`. */
  error: unknown;
  onRetry: () => void;
}

/** Stands in for data that has not loaded: a shimmer, or the failure with a retry. */
export function LoadPlaceholder({ error, onRetry, ...shimmerProps }: LoadPlaceholderProps): ReactElement {
  return error ? <ErrorState message={describeError(error)} onRetry={onRetry} /> : <Shimmer {...shimmerProps} />;
}
