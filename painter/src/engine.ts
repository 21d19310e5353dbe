// What every way of painting has in common.
import type { PaintRequest } from './request';

export const PICTURE = { width: 1024, height: 768 } as const;

export interface Engine {
  name: string;
  /** Families are told which pictures an AI made, so art drawn by code must not claim it. */
  source: 'ai' | 'art';
  /** The very words that the engine gets for this request, which the parent can read later. */
  wording(request: PaintRequest): string;
  /** Gives a PNG of `PICTURE`'s size, or throws `UnsafePicture` or a fault. */
  paint(request: PaintRequest, signal: AbortSignal): Promise<Buffer>;
  /** Throws if painting could not work now. It paints nothing, so it costs nothing. */
  probe?(signal: AbortSignal): Promise<void>;
}

export interface Loading {
  onProgress(message: string): void;
  /** Calls off a download, and lets go of the model afterwards. */
  signal?: AbortSignal;
}

/** The provider refused the words, or screening refused the picture. */
export class UnsafePicture extends Error {}
