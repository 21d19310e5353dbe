// The server sends the web app itself, unless the build names another address.
export const serverUrl: string = process.env.EXPO_PUBLIC_SERVER_URL ?? window.location.origin;
