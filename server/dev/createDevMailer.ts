import type { Mailer } from '../src/auth/Mailer.js';
import type { Database } from '../src/database/Database.js';
import { seedTestLogin } from './seed/seedTestLogin.js';

/** Prints codes to the terminal. The first code for a test login also seeds its account. */
export function createDevMailer(database: Database): Mailer {
  // An address is seeded once per run, so that a deleted account starts empty at its next sign-in.
  const knownEmails = new Set<string>();

  return {
    async sendSignInCode(email, code) {
      if (!knownEmails.has(email)) await seedTestLogin(database, email, new Date());
      knownEmails.add(email);
      console.log(`Sign-in code for ${email}: ${code}`);
    },
  };
}
