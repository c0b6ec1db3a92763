import "@crewpost/mobile/src/app/configureLibraries";
import { createApp } from "@crewpost/mobile/src/app/createApp";
import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { createFakeLocationSource } from "./createFakeLocationSource";
import DevControl from "./DevControl";

const app: ReturnType<typeof createApp> = createApp({
  apiUrl: String(process.env.EXPO_PUBLIC_DEV_API_URL),
  locationSource: createFakeLocationSource(() => app.services)
});

function DevApp(): ReactNode {
  return (
    <>
      <app.App />
      <DevControl services={app.services} />
    </>
  );
}

registerRootComponent(DevApp);
