import { randomUUID } from "node:crypto";
import { clockRoutes } from "@crewpost/core/clock/routes";
import { defineAccessCase } from "./accessCase";

export default [
  defineAccessCase(clockRoutes.createPunch, ({ employee, job }) => ({
    actor: employee,
    // A refused punch is stored too, so each request needs its own id.
    get body() {
      return { id: randomUUID(), jobId: job.id, type: "in", at: "2027-01-12T17:00:00Z" };
    }
  }))
];
