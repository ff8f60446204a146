import { Platform } from 'react-native';

// Babel replaces this expression with its value, and refuses a release bundle without HTTPS.
declare const process: { env: { TENMOONS_API_URL?: string } };

/** The development machine, as the Android emulator and the iOS simulator address it. */
const EMULATOR_HOST = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';

export const API_URL = process.env.TENMOONS_API_URL || `http://${EMULATOR_HOST}:8000`;
