import type { Parsed } from '@liftkin/domain';
import { eq } from 'drizzle-orm';
import { transactWith } from '../access/standing';
import type { Account, Call, Context } from '../context';
import { only } from '../db/queries';
import { photos } from '../db/schema';
import { photoUrl } from '../photoUrl';
import { toPortrait } from './portrait';
import { saveMember } from './save';

export async function readPhoto({ db }: Context, id: string) {
  const [photo] = await db.select().from(photos).where(eq(photos.id, id));

  return photo?.jpeg;
}

export async function storePhoto({ db }: Context, jpeg: Buffer) {
  return only(await db.insert(photos).values({ jpeg }).returning({ id: photos.id })).id;
}

export async function discardPhoto({ db }: Context, id: string | null) {
  if (id) await db.delete(photos).where(eq(photos.id, id));
}

export async function replacePhoto(tx: Context, owner: Account, photoId: string | null) {
  await saveMember(tx, owner, { photoId });
  await discardPhoto(tx, owner.photoId);
}

export async function setPhoto(call: Call<Account>, { photo }: Parsed<'setPhoto'>) {
  await call.limiter.spend('photos', call.viewer.id);
  const jpeg = await toPortrait(photo);

  return transactWith(call, [], async tx => {
    const id = await storePhoto(tx, jpeg);
    await replacePhoto(tx, tx.viewer, id);

    return { photoUrl: photoUrl(tx, id) };
  });
}

export function removePhoto(call: Call<Account>) {
  return transactWith(call, [], tx => replacePhoto(tx, tx.viewer, null));
}
