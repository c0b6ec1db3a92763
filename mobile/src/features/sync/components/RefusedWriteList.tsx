import type { ReactNode } from "react";
import { useOwnWrites } from "../../../shared/offline/useQueue";
import UnsentWriteCard from "./UnsentWriteCard";

interface RefusedWriteListProps {
  recordId: string;
}

/** Shows a record's refused writes on its own screen, where their changes have just disappeared. */
export default function RefusedWriteList({ recordId }: RefusedWriteListProps): ReactNode {
  const writes = useOwnWrites(({ orderKey, refusal }) => orderKey === recordId && refusal !== undefined);
  return writes.map((write) => <UnsentWriteCard key={write.id} write={write} hasMembership />);
}
