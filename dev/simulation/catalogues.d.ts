// The app declares these catalogues in its `feature.ts` modules, which import React Native and so are outside this
// TypeScript project. The write definitions that the simulation imports use their keys.
import type { en as clock } from "@crewpost/mobile/src/features/clock/i18n/en";
import type { en as inspections } from "@crewpost/mobile/src/features/inspections/i18n/en";
import type { en as requests } from "@crewpost/mobile/src/features/requests/i18n/en";
import type { en as tickets } from "@crewpost/mobile/src/features/tickets/i18n/en";
import type { en as files } from "@crewpost/mobile/src/shared/files/i18n/en";

declare module "@crewpost/mobile/src/shared/i18n/translation" {
  interface Catalogues {
    clock: typeof clock;
    files: typeof files;
    inspections: typeof inspections;
    requests: typeof requests;
    tickets: typeof tickets;
  }
}
