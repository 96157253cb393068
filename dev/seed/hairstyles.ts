/** The shapes behind and in front of the head, on the portrait's 200 × 200 canvas. */
interface Hairstyle {
  behind?: string;
  front?: string;
}

const path = (outline: string) => `<path d="${outline}"/>`;

/** Circles along the top of an arc around the head. */
function ringlets(reach: number, size: number, fromDegrees: number, count: number) {
  return Array.from({ length: count }, (_, index) => {
    const angle = ((fromDegrees + (index * (180 - 2 * fromDegrees)) / (count - 1)) * Math.PI) / 180;

    return `<circle cx="${100 + reach * Math.cos(angle)}" cy="${82 - reach * Math.sin(angle)}" r="${size}"/>`;
  }).join('');
}

const HAIRLINE = path(
  'M62 92C56 56 74 40 100 40s44 16 38 52c-3-8-5-15-7-24-18-7-44-7-62 0-2 9-4 16-7 24z',
);
const SIDE_PARTING = path(
  'M60 98C54 56 74 38 100 38s46 18 40 60c-4-14-12-24-22-34-12 14-36 20-52 22z',
);
const CENTRE_PARTING = path(
  'M61 96C54 56 74 39 100 39s46 17 39 57c-6-18-22-24-39-36-17 12-33 18-39 36z',
);

export const HAIRSTYLES: Record<string, Hairstyle> = {
  bald: {},
  crop: { front: HAIRLINE },
  quiff: {
    front: path(
      'M62 92c-6-22-4-38 8-44 6-18 38-22 60-16-1 4-2 7-4 10 14 8 17 26 12 50-3-8-5-16-8-26-18 6-42 4-58-1-4 9-7 18-10 27z',
    ),
  },
  curls: { front: HAIRLINE + ringlets(34, 13, 12, 8) },
  afro: {
    behind: `<circle cx="100" cy="78" r="48"/>${ringlets(44, 17, -22, 11)}`,
    front: HAIRLINE,
  },
  bob: {
    behind: path(
      'M52 90c0-36 20-54 48-54s48 18 48 54c0 14 4 30-4 42-12 6-76 6-88 0-8-12-4-28-4-42z',
    ),
    front: SIDE_PARTING,
  },
  long: {
    behind: path('M53 90c0-36 19-54 47-54s47 18 47 54c0 26 10 48 4 78H49c-6-30 4-52 4-78z'),
    front: CENTRE_PARTING,
  },
  bun: { behind: '<circle cx="100" cy="34" r="17"/>', front: CENTRE_PARTING },
  ponytail: {
    behind: path('M118 44c20-14 42 2 40 32-1 22-2 40 6 56-22-2-30-22-28-44z'),
    front: SIDE_PARTING,
  },
  scarf: {
    front:
      '<path fill-rule="evenodd" d="M53 92c0-36 19-55 47-55s47 19 47 55c0 22-6 36-10 46l8 20c-22 26-68 26-90 0l8-20c-4-10-10-24-10-46zM100 60c-20 4-32 16-32 36 0 22 14 37 32 37s32-15 32-37c0-20-12-32-32-36z"/>',
  },
};
