import { randomUUID } from "node:crypto";
import { jobRoutes } from "@crewpost/core/jobs/routes";
import { defineAccessCase } from "./accessCase";

export default [
  defineAccessCase(jobRoutes.getJob, ({ employee, job }) => ({ actor: employee, params: { id: job.id } })),
  defineAccessCase(jobRoutes.createJob, ({ admin, job }) => ({
    actor: admin,
    body: { ...job, id: randomUUID() }
  })),
  defineAccessCase(jobRoutes.updateJob, ({ admin, job }) => ({
    actor: admin,
    params: { id: job.id },
    body: job
  })),
  ...[
    jobRoutes.getArchivePreview,
    jobRoutes.archiveJob,
    jobRoutes.restoreJob,
    jobRoutes.getPinSuggestion
  ].map((route) => defineAccessCase(route, ({ admin, job }) => ({ actor: admin, params: { id: job.id } })))
];
