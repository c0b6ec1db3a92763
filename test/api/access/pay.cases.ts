import { randomUUID } from "node:crypto";
import { payRoutes } from "@crewpost/core/pay/routes";
import { uploadPayDocument, uploadPdf } from "@crewpost/dev/api/uploadOfficeDocuments";
import { defineAccessCase } from "./accessCase";

const defineDocumentCase = (route, role) =>
  defineAccessCase(route, async (fixture) => ({
    actor: fixture[role],
    params: { id: (await uploadPayDocument(fixture.admin, fixture.employee.id)).id }
  }));

export default [
  defineDocumentCase(payRoutes.getPayDocument, "employee"),
  defineDocumentCase(payRoutes.getPayDocumentPdf, "employee"),
  defineDocumentCase(payRoutes.deletePayDocument, "admin"),
  defineAccessCase(payRoutes.createPayDocument, async ({ admin, employee }) => ({
    actor: admin,
    body: {
      id: randomUUID(),
      employeeId: employee.id,
      kind: "w2",
      period: "2026",
      fileId: await uploadPdf(admin, "W-2"),
      fileName: "0412.pdf"
    }
  })),
  defineAccessCase(payRoutes.getBalance, ({ employee }) => ({
    actor: employee,
    params: { employeeId: employee.id }
  })),
  defineAccessCase(payRoutes.setBalance, ({ admin, employee }) => ({
    actor: admin,
    params: { employeeId: employee.id },
    body: { ptoHours: "8", sickHours: "4", asOf: "2027-01-10" }
  }))
];
