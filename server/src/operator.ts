import { emailSchema, idSchema, nameSchema, timeZoneSchema } from "@crewpost/core/values/fields";
import { InvalidArgumentError, program } from "commander";
import { runOnce } from "graphile-worker";
import { z } from "zod";
import { createProductionDependencies } from "./createProductionDependencies";
import { sendInvitationTask } from "./features/memberships/invitations";
import { createOrganisation, setLicenceActive } from "./features/organisations/licensing";
import { loadConfigOrExit } from "./shared/config/loadConfig";
import { migrateDatabase } from "./shared/database/migrateDatabase";
import type { ServerDependencies } from "./shared/dependencies";
import { createLogger } from "./shared/logging/createLogger";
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
  const dependencies = createProductionDependencies(loadConfigOrExit(), createLogger("warn"));
  try {
    await migrateDatabase(dependencies.database, dependencies.logger);
    console.log(await command(dependencies));
  } catch (error) {
    console.error(error instanceof Error && error.message ? error.message : error);
    process.exitCode = 1;
  } finally {
    await dependencies.eventBus.close();
    await dependencies.database.pool.end();
  }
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
      // If SMTP is down, the task stays queued and a running server retries it.
      await runOnce(buildWorkerOptions([sendInvitationTask], dependencies));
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
