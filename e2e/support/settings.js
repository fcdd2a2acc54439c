export const serverPort = Number(process.env.E2E_SERVER_PORT ?? 8100);
export const previewPort = Number(process.env.E2E_PREVIEW_PORT ?? 5273);
export const serverUrl = `http://localhost:${serverPort}`;
export const previewUrl = `http://localhost:${previewPort}`;

// The port is part of the name, so that runs on different ports do not share a database.
const postgresUrl = new URL(process.env.TEST_DATABASE_URL ?? 'postgresql://127.0.0.1:5432/postgres');
postgresUrl.pathname = `/midweek_e2e_${serverPort}`;
export const databaseUrl = postgresUrl.href;
