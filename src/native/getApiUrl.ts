import { NativeModules } from 'react-native';
import { apiUrl } from '../../app.json';

const DEV_SERVER_PORT = 3000;

/** A debug build uses the API on the machine that serves its bundle. */
export function getApiUrl(): string {
  if (__DEV__) {
    const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);
    return `http://${hostname || 'localhost'}:${DEV_SERVER_PORT}`;
  }
  return apiUrl;
}
