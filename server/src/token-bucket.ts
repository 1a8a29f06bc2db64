import { TokenBucket } from "limiter";

/** `limiter` starts a bucket empty, which would refuse a connection's first messages. */
export function createFullBucket(tokensPerSecond: number, bucketSize: number): TokenBucket {
  const bucket = new TokenBucket({ bucketSize, tokensPerInterval: tokensPerSecond, interval: "second" });
  bucket.content = bucketSize;
  return bucket;
}
