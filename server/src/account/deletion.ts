import type { Parsed } from '@liftkin/domain';
import { transactWith } from '../access/standing';
import { eraseCredentials } from '../auth/credentials';
import { eraseMessageText } from '../chat/membership';
import type { Account, Call } from '../context';
import { eraseGymHistory } from '../gyms/lifecycle';
import { eraseSkips } from '../matching/skips';
import { eraseProfile } from '../members/lifecycle';
import { eraseNotifications } from '../notifications/inbox';
import { erasePack } from '../packs/lifecycle';
import { cancelHostedSessions } from '../sessions/hosting';
import { withdrawInvitations } from '../sessions/invites';

export function deleteMe(call: Call<Account>, { eraseMessages }: Parsed<'deleteMe'>) {
  const { id } = call.viewer;

  return transactWith(call, [], async tx => {
    await eraseProfile(tx, tx.viewer);
    await erasePack(tx, id);
    await cancelHostedSessions(tx, id);
    await withdrawInvitations(tx, id);
    await eraseGymHistory(tx, id);
    await eraseSkips(tx, id);
    await eraseNotifications(tx, id);
    if (eraseMessages) await eraseMessageText(tx, id);
    await eraseCredentials(tx, id);
  });
}
