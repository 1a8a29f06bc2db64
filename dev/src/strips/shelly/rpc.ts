import * as z from "zod";

export const RPC_ERROR_CODES = { invalidArgument: -103, notFound: -105, failedPrecondition: -109, noHandler: 404 };

export const rpcRequestSchema = z.object({
  id: z.union([z.number(), z.string()]),
  src: z.string().optional(),
  method: z.string(),
  params: z.unknown().optional(),
});
export type RpcRequest = z.infer<typeof rpcRequestSchema>;

/** `null` is a reply lost to a fault. */
export type RpcOutcome = { result: object | null } | { error: { code: number; message: string } } | null;
export type RpcMethod = (request: RpcRequest) => RpcOutcome;

export function defineMethod<Params>(
  paramsSchema: z.ZodType<Params>,
  handleCall: (params: Params) => RpcOutcome,
): RpcMethod {
  return (request) => {
    const parsed = paramsSchema.safeParse(request.params);
    if (parsed.success) return handleCall(parsed.data);
    return { error: { code: RPC_ERROR_CODES.invalidArgument, message: z.prettifyError(parsed.error) } };
  };
}

/** Method names are matched in any letter case. */
export function callMethod(methods: Record<string, RpcMethod>, request: RpcRequest): RpcOutcome {
  const [, method] =
    Object.entries(methods).find(([name]) => name.toLowerCase() === request.method.toLowerCase()) ?? [];
  if (method) return method(request);
  return { error: { code: RPC_ERROR_CODES.noHandler, message: `No handler for ${request.method}` } };
}
