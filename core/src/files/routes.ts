import { allowMembers } from "../api/access";
import { binaryBodySchema, defineRoute, fileResponseSchema } from "../api/route";
import { maxFileBytes, storedFileSchema } from "./schemas";

export const fileRoutes = {
  uploadFile: defineRoute({
    method: "PUT",
    path: "/files/:id",
    summary:
      "Stores a JPEG, PNG or PDF under the client's id, for a record to refer to; a replay answers 200",
    access: allowMembers(),
    body: binaryBodySchema,
    maxBodyBytes: maxFileBytes,
    status: 201,
    response: storedFileSchema
  }),
  getFile: defineRoute({
    method: "GET",
    path: "/files/:id",
    summary: "Returns a file to a reader of its record, or to its uploader while it has no record",
    access: allowMembers(),
    response: fileResponseSchema
  }),
  getThumbnail: defineRoute({
    method: "GET",
    path: "/files/:id/thumbnail",
    summary: "Returns an image's thumbnail to a reader of the image",
    access: allowMembers(),
    response: fileResponseSchema
  })
};
