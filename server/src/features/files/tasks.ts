import { addMilliseconds, dayMs } from "@crewpost/core/time/durations";
import { defineTask } from "../../shared/tasks/defineTask";

/** A phone can lose its signal between a photo and its record. After this long it has to upload the photo again. */
const ownerlessRetentionDays = 90;

export const deleteOwnerlessFilesTask = defineTask({
  name: "deleteOwnerlessFiles",
  schedule: "43 8 * * *",
  async run({ database: { db }, clock }) {
    await db
      .deleteFrom("files")
      .where("ownerId", "is", null)
      .where("uploadedAt", "<", addMilliseconds(clock.getInstant(), -ownerlessRetentionDays * dayMs))
      .execute();
  }
});
