import { type ServerProcess, startServerProcess } from "../server/startServerProcess";

const processCount = 2;

export interface ServerCluster {
  /** Selects a running process by `fraction`, from 0 to 1, as a load balancer would. Throws while none runs. */
  selectUrl(fraction: number): string;
  /** Ends the oldest process with SIGKILL and starts a replacement. Returns false while none runs. */
  killProcess(): boolean;
  /** How many processes ended without being killed. */
  getCrashCount(): number;
  stop(): Promise<void>;
}

export async function startServerCluster(
  ...startArguments: Parameters<typeof startServerProcess>
): Promise<ServerCluster> {
  const runningServers = new Set<ServerProcess>();
  const startups: Promise<void>[] = [];
  let crashCount = 0;

  async function startProcess(): Promise<void> {
    const server = await startServerProcess(...startArguments);
    runningServers.add(server);
    server.process.on("exit", () => runningServers.delete(server) && handleCrash());
  }

  function replaceProcess(): void {
    // A process exits if its connection is cut while it checks the migrations; a service manager starts it again.
    startups.push(
      startProcess()
        .catch(startProcess)
        .catch(startProcess)
        .catch(() => void crashCount++)
    );
  }

  function handleCrash(): void {
    crashCount++;
    replaceProcess();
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
    getCrashCount: () => crashCount,
    async stop() {
      await Promise.all(startups);
      await Promise.all([...runningServers].map(stopProcess));
    }
  };
}
