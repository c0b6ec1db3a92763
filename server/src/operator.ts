import { EventEmitter } from "node:events";
import { emailSchema, idSchema, nameSchema, timeZoneSchema } from "@crewpost/core/values/fields";
import { InvalidArgumentError, program } from "commander";
import { runOnce, type WorkerEvents } from "graphile-worker";
import { z } from "zod";
import { sendInvitationTask } from "./features/memberships/invitations";
import { createOrganisation, setLicenceActive } from "./features/organisations/licensing";
import { exitWithError, initializeOrExit } from "./initializeOrExit";
import { closeDependencies, type ServerDependencies } from "./shared/dependencies";
import { buildWorkerOptions } from "./shared/tasks/startWorker";

function createOptionParser<Value>(
  schema: z.ZodType<Value, string>,
  expectation: string
): (text: string) => Value {
  return (text) => {
    const result = schema.safeParse(text);
    if (!result.success) throw new InvalidArgumentError(`Expected ${expectation}.`);
    return result.data;
  };
}

async function runCommand(command: (dependencies: ServerDependencies) => Promise<string>): Promise<void> {
  const { dependencies } = await initializeOrExit("error");
  console.log(await command(dependencies).catch((error) => exitWithError("The command failed", error)));
  await closeDependencies(dependencies);
}

async function sendPendingInvitations(dependencies: ServerDependencies): Promise<void> {
  const events: WorkerEvents = new EventEmitter();
  events.on("job:error", ({ error }) =>
    console.error(`Cannot send through SMTP_URL; a running server retries the invitation:\n${error}`)
  );
  await runOnce({ ...buildWorkerOptions([sendInvitationTask], dependencies), events });
}

const parseName = createOptionParser(nameSchema, "1 to 200 characters");

program
  .name("npm run operator --")
  .command("create-organisation")
  .description("create a licensed organisation and invite its admin")
  .requiredOption("--name <name>", "the contractor's name", parseName)
  .requiredOption(
    "--timezone <zone>",
    "its IANA time zone",
    createOptionParser(timeZoneSchema, "a zone such as America/Chicago")
  )
  .requiredOption(
    "--admin-email <email>",
    "the first admin's address",
    createOptionParser(emailSchema, "an e-mail address")
  )
  .requiredOption("--admin-name <name>", "the first admin's name", parseName)
  .action((options) =>
    runCommand(async (dependencies) => {
      const { orgId } = await createOrganisation(dependencies, options);
      await sendPendingInvitations(dependencies);
      return `Created organisation ${orgId} and invited ${options.adminEmail}.`;
    })
  );

program
  .command("set-licence")
  .description("activate or deactivate an organisation's licence")
  .requiredOption("--org-id <id>", "the organisation's id", createOptionParser(idSchema, "a UUID"))
  .requiredOption(
    "--active <true|false>",
    "the new state",
    createOptionParser(z.stringbool(), "true or false")
  )
  .action(({ orgId, active }) =>
    runCommand(async (dependencies) => {
      await setLicenceActive(dependencies, orgId, active);
      return `The licence of organisation ${orgId} is now ${active ? "active" : "inactive"}.`;
    })
  );

await program.parseAsync();
