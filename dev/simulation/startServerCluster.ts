import { type ServerProcess, startServerProcess } from "../server/startServerProcess";

const processCount = 2;

export interface ServerCluster {
  /** Selects a running process by `fraction`, from 0 to 1, as a load balancer would. Throws while none runs. */
  selectUrl(fraction: number): string;
  /** Ends the oldest process with SIGKILL and starts a replacement. Returns false while none runs. */
  killProcess(): boolean;
  /** The cause of each exit of a process that was not killed. */
  crashes: readonly string[];
  stop(): Promise<void>;
}

export async function startServerCluster(
  ...startArguments: Parameters<typeof startServerProcess>
): Promise<ServerCluster> {
  const runningServers = new Set<ServerProcess>();
  const startups: Promise<void>[] = [];
  const crashes: string[] = [];

  async function startProcess(): Promise<void> {
    const server = await startServerProcess(...startArguments);
    runningServers.add(server);
    let exitCause = "no fatal error was logged";
    server.process.stdout?.on("data", (chunk) => {
      if (chunk.includes("uncaught error")) exitCause = String(chunk);
    });
    server.process.on("close", () => {
      if (!runningServers.delete(server)) return;
      crashes.push(exitCause);
      replaceProcess();
    });
  }

  function replaceProcess(): void {
    // A process exits if its connection is cut while it checks the migrations; a service manager starts it again.
    startups.push(
      startProcess()
        .catch(startProcess)
        .catch(startProcess)
        .catch((error) => void crashes.push(String(error)))
    );
  }

  function stopProcess(server: ServerProcess): Promise<void> {
    runningServers.delete(server);
    return server.stop("SIGKILL");
  }

  await Promise.all(Array.from({ length: processCount }, startProcess));
  return {
    selectUrl(fraction) {
      const server = [...runningServers][Math.floor(fraction * runningServers.size)];
      if (!server) throw new Error("no server process is running");
      return server.url;
    },
    killProcess() {
      const [server] = runningServers;
      if (!server) return false;
      void stopProcess(server);
      replaceProcess();
      return true;
    },
    crashes,
    async stop() {
      await Promise.all(startups);
      await Promise.all([...runningServers].map(stopProcess));
    }
  };
}
