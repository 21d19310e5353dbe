// Where the server is: a setting of the build.
export const serverUrl: string = process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:8080';
