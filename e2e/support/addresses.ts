import { getDevDatabaseUrl, replaceDatabaseName } from '../../server/dev/localDatabase';

// Apart from the ports of `npm run dev`, so that both can run at once.
export const API_PORT = process.env.E2E_API_PORT ?? '4100';
export const APP_PORT = process.env.E2E_APP_PORT ?? '8181';

export const API_URL = `http://localhost:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;
export const DATABASE_NAME = `startworthy_e2e_${API_PORT}_test`;
export const DATABASE_URL = replaceDatabaseName(getDevDatabaseUrl(), DATABASE_NAME);
