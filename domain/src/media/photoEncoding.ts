interface Size {
  width: number;
  height: number;
}

export interface PhotoEncoding {
  maxBytes: number;
  /** Tried in order, until the JPEG is within `maxBytes`. */
  attempts: { maxEdge: number; quality: number }[];
}

export const PHOTO_ENCODING: PhotoEncoding = {
  maxBytes: 500_000,
  attempts: [
    { maxEdge: 1600, quality: 0.75 },
    { maxEdge: 1280, quality: 0.6 },
    { maxEdge: 800, quality: 0.5 },
  ],
};

export const THUMBNAIL_ENCODING: PhotoEncoding = {
  maxBytes: 40_000,
  attempts: [
    { maxEdge: 360, quality: 0.7 },
    { maxEdge: 240, quality: 0.5 },
  ],
};

/** Scales `size` down, never up, so that its longer edge is at most `maxEdge`. */
export function fitSize({ width, height }: Size, maxEdge: number): Size {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function getCenterSquare({
  width,
  height,
}: Size): Size & { originX: number; originY: number } {
  const edge = Math.min(width, height);
  return {
    originX: Math.floor((width - edge) / 2),
    originY: Math.floor((height - edge) / 2),
    width: edge,
    height: edge,
  };
}
