import { miniSerializeError, type SerializedError } from '@reduxjs/toolkit';
import type { Dependencies } from '../platform/dependencies';

/** Adapts a service to RTK Query. A thrown error keeps its `name`, `message` and `code`. */
export function toQueryFn<Result, Argument = void>(
  service: (dependencies: Dependencies, argument: Argument) => Promise<Result>,
) {
  return async (
    argument: NoInfer<Argument>,
    { extra }: { extra: unknown },
  ): Promise<{ data: Result } | { error: SerializedError }> => {
    try {
      const result = await service(extra as Dependencies, argument);
      // RTK Query rejects undefined data, which a service without a result returns.
      return { data: (result ?? null) as Result };
    } catch (error) {
      return { error: miniSerializeError(error) };
    }
  };
}
