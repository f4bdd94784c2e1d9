import ports from './ports.json';

export const API_URL =
  process.env.EXPO_PUBLIC_DEV_API_URL ?? `http://localhost:${ports.api}`;
export const GOOGLE_URL =
  process.env.EXPO_PUBLIC_DEV_GOOGLE_URL ?? `http://localhost:${ports.google}`;
