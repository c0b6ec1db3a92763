import { randomUUID } from "node:crypto";
import { fileRoutes } from "@crewpost/core/files/routes";
import { importRoutes } from "@crewpost/core/imports/routes";
import { createApiCaller } from "@crewpost/dev/api/createApiCaller";
import { setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import { getPeakMemoryMb, startServerProcess } from "@crewpost/dev/server/startServerProcess";
import sharp from "sharp";
import { expect, onTestFinished, test } from "vitest";
import { buildRawWorkbook } from "../support/importFiles";
import { registerTestServer } from "../support/registerTestServer";

const server = registerTestServer();
const createImage = (sidePixels) =>
  sharp({ create: { width: sidePixels, height: sidePixels, channels: 3, background: "teal" } });

test.runIf(process.platform === "linux")(
  "concurrent files at and past the limits keep a server process under 512 MB",
  async () => {
    const serverProcess = await startServerProcess({
      DATABASE_URL: server.databaseUrl,
      SMTP_URL: server.inbox.smtpUrl
    });
    onTestFinished(() => serverProcess.stop());
    const admin = createApiCaller(serverProcess.url, (await setUpOrganisation(server)).admin);
    const requests = [
      [fileRoutes.uploadFile, await createImage(8000).jpeg({ optimiseCoding: false }).toBuffer(), 201],
      [fileRoutes.uploadFile, await createImage(3400).png().toBuffer(), 201],
      [fileRoutes.uploadFile, await createImage(9000).jpeg({ optimiseCoding: false }).toBuffer(), 413],
      [fileRoutes.uploadFile, Buffer.alloc(19e6), 400],
      [importRoutes.jobs, buildRawWorkbook(" ".repeat(70e6)), 400],
      [importRoutes.jobs, Buffer.from("a,b\n".repeat(2e6)), 400]
    ].flatMap((request) => [request, request, request]);

    const results = await Promise.all(
      requests.map(([route, body]) => admin.send(route, { params: { id: randomUUID() }, body }))
    );
    expect(results.map(({ status }) => status)).toEqual(
      requests.map(([, , expectedStatus]) => expectedStatus)
    );
    expect(getPeakMemoryMb(serverProcess)).toBeLessThan(512);
  },
  180_000
);
