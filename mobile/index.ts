import "./src/app/configureLibraries";
import { registerRootComponent } from "expo";
import { createApp } from "./src/app/createApp";
import { registerServiceWorker } from "./src/features/releases/api/registerServiceWorker";
import { getApiUrl } from "./src/shared/config/getApiUrl";
import { deviceLocationSource } from "./src/shared/device/deviceLocationSource";

registerRootComponent(createApp({ apiUrl: getApiUrl(), locationSource: deviceLocationSource }).App);
registerServiceWorker();
