import type { Profile } from '@onetwo/domain/account/profile';
import type { AlbumItem } from '@onetwo/domain/profile/albumItem';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useUid } from '../../hooks/account/useSession';
import { useTranslation } from '../../hooks/common/useTranslation';
import {
  useProfileContent,
  type ProfileRow,
  type ProfileSection,
} from '../../hooks/profile/useProfileContent';
import { requireMember } from '../../store/signInPromptStore';
import { Button } from '../common/Button';
import { Deferred } from '../common/Deferred';
import { EmptyState } from '../common/EmptyState';
import { List } from '../common/List';
import { ListSkeleton } from '../common/ListSkeleton';
import { QueryView } from '../common/QueryView';
import { Segments } from '../common/Segments';
import { Column } from '../common/Stack';
import { openCompose } from '../community/openCompose';
import { PostRow } from '../community/PostRow';
import { spacing } from '../theme/tokens';
import { AlbumControls } from './AlbumControls';
import { AlbumRow } from './AlbumRow';
import { AlbumViewer } from './AlbumViewer';
import { OwnerTools } from './OwnerTools';
import { ProfileActions } from './ProfileActions';
import { ProfileIdentity } from './ProfileIdentity';
import { RecordCard } from './RecordCard';
import { ResultRow } from './ResultRow';

const SECTIONS = ['album', 'posts', 'results'] as const;
const SECTION_ICONS = {
  album: 'photo-library',
  posts: 'article',
  results: 'emoji-events',
} as const;

export function ProfileView({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const isOwner = useUid() === profile.id;
  const [section, setSection] = useState<ProfileSection>('album');
  const [openItem, setOpenItem] = useState<AlbumItem | null>(null);
  const [isEditingAlbum, setIsEditingAlbum] = useState(false);
  const content = useProfileContent(profile.id, section);
  function renderRow({ item: row }: { item: ProfileRow }): ReactElement {
    if (row.type === 'post') return <PostRow post={row.post} />;
    if (row.type === 'result') return <ResultRow result={row.result} isOwner={isOwner} />;
    return (
      <AlbumRow
        items={row.items}
        ownerId={profile.id}
        isEditing={isEditingAlbum}
        onOpen={setOpenItem}
      />
    );
  }

  const header = (
    <Column gap="md" style={{ paddingTop: spacing.sm, paddingBottom: spacing.md }}>
      <ProfileIdentity profile={profile} isOwner={isOwner} />
      {!isOwner && <ProfileActions userId={profile.id} />}
      <RecordCard results={content.results} onPress={() => setSection('results')} />
      {isOwner && <OwnerTools profile={profile} />}
      <Segments
        options={SECTIONS.map((value) => ({ value, label: t(`profile.sections.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      {isOwner && section === 'album' && (
        <Deferred>
          <AlbumControls
            uid={profile.id}
            hasItems={content.albumItems.length > 0}
            isEditing={isEditingAlbum}
            onEditingChange={setIsEditingAlbum}
          />
        </Deferred>
      )}
      {isOwner && section === 'results' && (
        <Button
          label={t('profile.result.add')}
          icon="add"
          variant="tonal"
          onPress={() => requireMember(() => router.push('/results/edit'))}
        />
      )}
    </Column>
  );

  const emptyState = (
    <QueryView
      query={content.query}
      skeleton={<ListSkeleton rowCount={2} variant="card" hasGutter={false} />}
    >
      {() => (
        <EmptyState
          icon={SECTION_ICONS[section]}
          title={t(`profile.empty.${section}.title`)}
          message={t(`profile.empty.${section}.${isOwner ? 'owner' : 'visitor'}`)}
          action={
            isOwner && section === 'posts'
              ? {
                  label: t('profile.writePost'),
                  onPress: openCompose,
                }
              : undefined
          }
        />
      )}
    </QueryView>
  );

  return (
    <>
      <List
        hasGutter
        gap={section === 'album' ? spacing.xs : spacing.sm}
        data={content.rows}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderRow}
        onRefresh={content.refetch}
        onEndReached={content.loadMore}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
      />
      <AlbumViewer
        items={content.albumItems}
        openItem={openItem}
        onClose={() => setOpenItem(null)}
      />
    </>
  );
}
