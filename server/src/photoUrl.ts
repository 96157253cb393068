import type { Context } from './context';

/** A photo's id is random and its bytes never change, so its address is unguessable and cacheable. */
export const photoUrl = ({ settings }: Context, id: string) => `${settings.publicUrl}/photos/${id}`;

export function withPhotoUrl<Row extends { photoId: string | null }>(context: Context, row: Row) {
  return { ...row, photoUrl: row.photoId && photoUrl(context, row.photoId) };
}
