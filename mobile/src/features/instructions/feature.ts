import { clockRoutes } from "@crewpost/core/clock/routes";
import { instructionRoutes } from "@crewpost/core/instructions/routes";
import type { AppFeature } from "../../shared/registry/appFeature";
import { defineSection } from "../../shared/registry/sections";
import { createLazyComponent } from "../../shared/ui/createLazyComponent";
import { acknowledgementReducer, acknowledgementWrite } from "./api/acknowledgementWrite";
import CurrentJobInstructionsLink from "./components/CurrentJobInstructionsLink";
import InstructionsLink from "./components/InstructionsLink";
import InstructionsPrefetch from "./components/InstructionsPrefetch";
import JobInstructionsCard from "./components/JobInstructionsCard";
import { en } from "./i18n/en";
import { es } from "./i18n/es";
import InstructionAttachmentScreen from "./screens/InstructionAttachmentScreen";
import InstructionsScreen from "./screens/InstructionsScreen";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    instructions: typeof en;
  }
}

declare module "../../shared/registry/navigation" {
  interface ScreenParams {
    Instructions: { jobId: string };
    InstructionAttachment: { fileId: string; name?: string };
    InstructionsEditor: { jobId: string };
    InstructionHistory: { jobId: string };
    InstructionReaders: { jobId: string };
  }
}

const { access } = instructionRoutes.getInstructions;

export const instructionsFeature: AppFeature = {
  translations: { instructions: { en, es } },
  screens: [
    { name: "Instructions", path: "jobs/:jobId/instructions", access, component: InstructionsScreen },
    {
      name: "InstructionAttachment",
      path: "instruction-files/:fileId",
      access,
      component: InstructionAttachmentScreen
    },
    {
      name: "InstructionsEditor",
      path: "jobs/:jobId/instructions/edit",
      access: instructionRoutes.publishInstructions.access,
      component: createLazyComponent(() => import("./screens/InstructionsEditorScreen"))
    },
    {
      name: "InstructionHistory",
      path: "jobs/:jobId/instructions/history",
      access: instructionRoutes.listInstructionVersions.access,
      component: createLazyComponent(() => import("./screens/InstructionHistoryScreen"))
    },
    {
      name: "InstructionReaders",
      path: "jobs/:jobId/instructions/readers",
      access: instructionRoutes.listInstructionReaders.access,
      component: createLazyComponent(() => import("./screens/InstructionReadersScreen"))
    }
  ],
  sections: [
    defineSection("today", {
      order: 5,
      access: clockRoutes.getClockStatus.access,
      component: CurrentJobInstructionsLink
    }),
    defineSection("currentShift", { order: 10, access, component: InstructionsLink }),
    defineSection("jobDetail", { order: 10, access, component: JobInstructionsCard })
  ],
  queuedWrites: [acknowledgementWrite],
  queueReducers: [acknowledgementReducer],
  backgroundTasks: [{ access, component: InstructionsPrefetch }]
};
