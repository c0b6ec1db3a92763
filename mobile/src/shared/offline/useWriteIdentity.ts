import { useServices } from "../services";
import { generateId } from "../utils/generateId";

/** Returns a function that gives a new queued write its id and the corrected time of the phone. */
export function useWriteIdentity(): () => { id: string; deviceTime: string } {
  const { clock } = useServices();
  return () => ({ id: generateId(), deviceTime: clock.getTime().at });
}
