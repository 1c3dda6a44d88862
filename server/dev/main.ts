import { loadEnvironment, parseConfig } from '../src/config.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import { runCommand } from '../src/run-command.ts';
import { startServer } from '../src/server.ts';
import { createDatabaseIfMissing } from './database.ts';
import { DEMO_LOGINS, DEMO_PASSWORD } from './demo/demo-logins.ts';
import { seedDemoData } from './demo/seed-demo-data.ts';
import { createDevApp } from './dev-app.ts';
import { createDevDependencies, devVariablesSchema } from './dev-dependencies.ts';
import { createMailOutbox } from './mail-outbox.ts';

await runCommand(async () => {
  const config = parseConfig(devVariablesSchema, loadEnvironment());
  await createDatabaseIfMissing(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL);

  const mailOutbox = createMailOutbox(console.log);
  const dependencies = createDevDependencies(config, mailOutbox);
  await seedDemoData(dependencies);
  const app = createDevApp(dependencies, mailOutbox);
  const url = await startServer(app, dependencies, { host: config.HOST, port: config.PORT });

  console.log(`Trecho API: ${url}`);
  const emails = Object.values(DEMO_LOGINS).map(({ email }) => email);
  console.log(`Test logins (password ${DEMO_PASSWORD}): ${emails.join(', ')}`);
});
