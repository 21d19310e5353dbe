// An installed app has all its code and pictures already.
export function keepAppOffline(): void {}
