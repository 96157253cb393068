import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenProfile } from '../../navigation/hooks';
import { itemsOf } from '../../queries/core';
import { usePack } from '../../queries/packs';
import { formatShortDate, matchesSearch } from '../../utils';
import { MemberRow } from '../member';
import { Note, PagedList, SearchField } from '../ui';
import { EmptyPack } from './EmptyPack';
import { RelationActions } from './RelationActions';

export function PackmateList() {
  const { t } = useTranslation();
  const openProfile = useOpenProfile();
  const pack = usePack();
  const [search, setSearch] = useState('');
  const hasMembers = itemsOf(pack.data).length > 0;

  return (
    <PagedList
      grouped
      query={pack}
      arrange={members => members.filter(({ displayName }) => matchesSearch(displayName, search))}
      header={
        hasMembers && (
          <SearchField label={t('packs.search')} value={search} onChangeText={setSearch} />
        )
      }
      empty={
        hasMembers ? (
          <Note center>{t('packs.noMatch', { search: search.trim() })}</Note>
        ) : (
          <EmptyPack tab="members" />
        )
      }
      renderItem={member => (
        <MemberRow
          member={member}
          subtitle={
            'since' in member.relation
              ? t('packs.since', { date: formatShortDate(member.relation.since) })
              : undefined
          }
          actions={<RelationActions icons={2} member={member} />}
          onPress={() => openProfile(member)}
        />
      )}
    />
  );
}
