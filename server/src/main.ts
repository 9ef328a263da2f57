import { unboundPushSender } from './alerts/PushSender.js';
import { createSmtpMailer } from './auth/createSmtpMailer.js';
import { generateRandomCode } from './auth/signInCodes.js';
import { PRODUCTION_SIGN_IN_LIMITS } from './auth/signInLimits.js';
import { rejectingReceiptVerifier } from './billing/ReceiptVerifier.js';
import { generateEditions } from './catalog/generateEditions.js';
import { createApp } from './createApp.js';
import { openDatabase, REQUEST_QUERY_TIMEOUT_MS } from './database/Database.js';
import { prepareDatabase } from './database/prepareDatabase.js';
import type { Dependencies } from './Dependencies.js';
import { createLogger } from './runtime/createLogger.js';
import { parseEnvironment, serverEnvironmentSchema } from './runtime/environment.js';
import { runMain } from './runtime/runCommand.js';
import { startServer } from './runtime/startServer.js';

await runMain(async () => {
  const environment = parseEnvironment(serverEnvironmentSchema);
  const logger = createLogger(environment.LOG_LEVEL);

  // Node's default handler prints the error's message, which can contain query parameters.
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'Uncaught exception');
    process.exit(1);
  });

  const jobDatabase = await prepareDatabase(environment.DATABASE_URL, logger);
  await generateEditions(jobDatabase, new Date());

  const dependencies: Dependencies = {
    database: openDatabase(environment.DATABASE_URL, logger, REQUEST_QUERY_TIMEOUT_MS),
    logger,
    getNow: () => new Date(),
    mailer: createSmtpMailer({ url: environment.SMTP_URL, from: environment.MAIL_FROM }),
    generateCode: generateRandomCode,
    authSecret: environment.AUTH_SECRET,
    signInLimits: PRODUCTION_SIGN_IN_LIMITS,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    receiptVerifier: rejectingReceiptVerifier,
    pushSender: unboundPushSender,
  };
  await startServer(createApp(dependencies), environment.PORT, dependencies, jobDatabase);
});
