// Set both variables to run the flows against a running `npm run dev`.
export const API_PORT = Number(process.env.E2E_API_PORT ?? 3100);
export const APP_PORT = Number(process.env.E2E_APP_PORT ?? 3102);

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const CONTROLS_URL = `http://127.0.0.1:${API_PORT + 1}`;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
