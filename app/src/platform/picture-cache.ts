// Pictures by their own path. A signed URL changes every few minutes; the picture never does.
import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { keepPictureFile, openPictureFile, removePictureFile } from './picture-files';
import { serverUrl } from './server-url';

const FIRST_RETRY_MS = 2_000;

const localUris = createStore<Record<string, string | undefined>>(() => ({}));
const openings = new Map<string, Promise<void>>();

/** The server may know itself by another name than the one that reaches it from here. */
const absolute = (url: string): string => serverUrl + url.replace(/^\w+:\/\/[^/]+/, '');
const nameOf = (url: string): string => new URL(absolute(url)).pathname.replaceAll('/', '_');

function open(url: string): Promise<void> {
  const name = nameOf(url);
  const opening =
    openings.get(name) ??
    openPictureFile(name, absolute(url)).then(
      (uri) => localUris.setState({ [name]: uri }),
      (error: unknown) => {
        openings.delete(name);
        throw error;
      },
    );
  openings.set(name, opening);
  return opening;
}

/** The picture's address on this device, once it has been fetched. */
export async function pictureUri(url: string): Promise<string> {
  await open(url);
  return localUris.getState()[nameOf(url)] ?? absolute(url);
}

/** Makes a picture readable offline until it is dropped. */
export async function keepPicture(url: string): Promise<void> {
  await open(url);
  await keepPictureFile(nameOf(url));
}

export async function dropPicture(url: string): Promise<void> {
  const name = nameOf(url);
  openings.delete(name);
  localUris.setState({ [name]: undefined });
  await removePictureFile(name);
}

/** The address to give an image, once the picture is on this device. */
export function usePictureUri(url: string | null | undefined): string | undefined {
  const name = url ? nameOf(url) : '';
  const uri = useStore(localUris, (uris) => uris[name]);

  useEffect(() => {
    if (!url || uri) return;
    let wanted = true;
    const attempt = (waitMs: number): void => {
      if (wanted) open(url).catch(() => setTimeout(() => attempt(waitMs * 2), waitMs));
    };
    attempt(FIRST_RETRY_MS);
    return () => {
      wanted = false;
    };
  }, [url, uri]);

  return uri;
}
