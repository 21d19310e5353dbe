// Opens addresses outside the app, without hiding it: that would lock the parent area.

export async function openPage(url: string): Promise<void> {
  const page = window.open(url, '_blank', 'popup,width=560,height=720');
  if (page) page.opener = null;
}

export async function download(url: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: url, download: '' }).click();
}
