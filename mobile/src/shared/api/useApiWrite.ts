import type { Route, RouteInput } from "@crewpost/core/api/route";
import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { useServices } from "../services";
import { showErrorToast } from "../ui/toasts";
import type { ClientResponse } from "./createApiClient";
import { refetchAfterWrite } from "./queryKeys";

/** Returns a function that sends a write which needs a connection, and then refetches what it changed. */
export function useApiWrite(): <R extends Route>(
  route: R,
  input: RouteInput<R>
) => Promise<ClientResponse<R>> {
  const { apiClient, queryClient } = useServices();
  return async (route, input) => {
    const response = await apiClient.request(route, input);
    void refetchAfterWrite(queryClient, route);
    return response;
  };
}

/** Runs a button's action, one at a time, and shows a failure as a toast. */
export function useAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>
): { run(...actionArguments: Arguments): void; isRunning: boolean } {
  const isRunningRef = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationFn: (actionArguments: Arguments) => action(...actionArguments),
    onError: (error) => showErrorToast(error),
    onSettled: () => (isRunningRef.current = false)
  });
  return {
    run(...actionArguments) {
      if (!isRunningRef.current) mutate(actionArguments);
      isRunningRef.current = true;
    },
    isRunning: isPending
  };
}
