export const serverPort = Number(process.env.SERVER_PORT ?? 8000);
export const previewPort = Number(process.env.PREVIEW_PORT ?? 5173);
export const serverUrl = `http://localhost:${serverPort}`;
export const previewUrl = `http://localhost:${previewPort}`;
