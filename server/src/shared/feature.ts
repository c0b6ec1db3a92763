import type { MemberContext, RouteBinding } from "./http/bindRoute";
import type { TaskBinding } from "./tasks/defineTask";

/** Changes that other features react to inside the same transaction, without the emitter importing them. */
export interface DomainEvents {
  /** A staff member was deactivated or became a customer. */
  staffRemoved: { membershipId: string };
  jobArchived: { jobId: string };
  jobTimeZonesChanged: { jobs: readonly { jobId: string; previousTimeZone: string; timeZone: string }[] };
  /** A deletion request was completed: erase this membership's coordinates and inbox. */
  membershipErased: { membershipId: string };
}

export type DomainEventListeners = {
  [Name in keyof DomainEvents]?: (context: MemberContext, event: DomainEvents[Name]) => Promise<void>;
};

export interface ConstraintError {
  code: string;
  field?: string;
}

/** Whether the member may read the record `ownerId`, by both grant and scope, and therefore its file. */
type FileReadRule = (context: MemberContext, ownerId: string, fileId: string) => Promise<boolean>;

export interface ServerFeature {
  routes: readonly RouteBinding[];
  tasks?: readonly TaskBinding[];
  listeners?: DomainEventListeners;
  /** Maps the name of a unique or exclusion constraint to the 409 that reports its violation. */
  constraintErrors?: Record<string, ConstraintError>;
  /** By owner type. The file routes do not serve the files of an owner type that has no rule. */
  fileReadRules?: Record<string, FileReadRule>;
}
