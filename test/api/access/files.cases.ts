import { fileRoutes } from "@crewpost/core/files/routes";
import { drawPhoto } from "@crewpost/dev/files/drawPhoto";
import { uploadFile, uploadPhoto } from "@crewpost/dev/files/uploadFiles";
import { defineAccessCase } from "./accessCase";

export default [
  defineAccessCase(fileRoutes.uploadFile, async ({ employee }) => {
    const body = await drawPhoto();
    return { actor: employee, params: { id: await uploadFile(employee, body) }, body };
  }),
  ...[fileRoutes.getFile, fileRoutes.getThumbnail].map((route) =>
    defineAccessCase(route, async ({ employee }) => ({
      actor: employee,
      params: { id: await uploadPhoto(employee) }
    }))
  )
];
