import { createNotFoundError } from "@crewpost/core/api/errors";
import { fileRoutes } from "@crewpost/core/files/routes";
import type { ServerFeature } from "../../shared/feature";
import { openFile, readImages } from "../../shared/files/fileStorage";
import { bindRoute, type MemberContext } from "../../shared/http/bindRoute";
import { storeUpload } from "./storeUpload";
import { deleteOwnerlessFilesTask } from "./tasks";

/** Serves each file under the `fileReadRules` entry that one of `ownerFeatures` declares for its owner type. */
export function createFilesFeature(ownerFeatures: readonly ServerFeature[]): ServerFeature {
  const readRules = new Map(ownerFeatures.flatMap(({ fileReadRules = {} }) => Object.entries(fileReadRules)));

  async function getReadableFileName(context: MemberContext, id: string): Promise<string> {
    const { ownerType, ownerId, uploadedBy, contentType } = await context.db
      .selectFrom("files")
      .select(["ownerType", "ownerId", "uploadedBy", "contentType"])
      .where("id", "=", id)
      .where("orgId", "=", context.member.orgId)
      .executeTakeFirstOrThrow(() => createNotFoundError("file", id));
    const isReadable =
      ownerType && ownerId
        ? await readRules.get(ownerType)?.(context, ownerId, id)
        : uploadedBy === context.member.id;
    if (!isReadable) throw createNotFoundError("file", id);
    return `${id}.${contentType === "application/pdf" ? "pdf" : "jpg"}`;
  }

  return {
    routes: [
      bindRoute(fileRoutes.uploadFile, (context) => storeUpload(context, context.params.id, context.body), {
        managesTransaction: true
      }),

      bindRoute(fileRoutes.getFile, async (context) => {
        const { id } = context.params;
        return openFile(context.db, id, await getReadableFileName(context, id));
      }),

      bindRoute(fileRoutes.getThumbnail, async (context) => {
        const { id } = context.params;
        const fileName = await getReadableFileName(context, id);
        const content = (await readImages(context.db, [id], "thumbnail")).get(id);
        if (!content) throw createNotFoundError("image", id);
        return { fileName, contentType: "image/jpeg", content };
      })
    ],
    tasks: [deleteOwnerlessFilesTask]
  };
}
