/** Whether an address answers with success. Nothing listening counts as no. */
export const answers = (url: string) =>
  fetch(url).then(
    ({ ok }) => ok,
    () => false,
  );
