// Expo's push service does not reach browsers.

export const askForPushToken: ((channelName: string) => Promise<string | null>) | null = null;
