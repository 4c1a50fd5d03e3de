export type BoardName = 'Moodboard' | 'Mobile UI' | 'Landscapes';

/** How a capture is filed in the sample library. */
export interface Filing {
  title: string;
  /** Month and day in 2026, as `MM-DD`. */
  savedOn: string;
  tags: string[];
  boards?: BoardName[];
  isFavorite?: boolean;
  inInbox?: boolean;
  /** The desktop has not recognized its text yet. */
  isPending?: boolean;
  /** Makes the capture a link, with the rendered image as its cover. */
  url?: string;
}

export interface Artwork {
  /** Width and height in CSS pixels. */
  size: [number, number];
  /** Image pixels per CSS pixel. */
  scale?: number;
  /** Markup of the page's body, styled with Tailwind classes. */
  html: string;
}

export interface Design extends Filing, Artwork {
  /** File name of the rendered image, without the extension. */
  name: string;
}
