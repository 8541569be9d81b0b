import { normalizeText } from '@onetwo/domain/common/text';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUid } from '../../hooks/account/useSession';
import { useDebouncedText } from '../../hooks/common/useDebouncedText';
import { BackHeader } from '../common/BackHeader';
import { EmptyState } from '../common/EmptyState';
import { GuestState } from '../common/GuestState';
import { Screen } from '../common/Screen';
import { SearchField } from '../common/SearchField';
import { Segments } from '../common/Segments';
import { Column } from '../common/Stack';
import { GUTTER, spacing } from '../theme/tokens';
import { MemberResults, PostResults } from './SearchResults';

const SCOPES = ['posts', 'members'] as const;
type Scope = (typeof SCOPES)[number];

function SearchBody({ scope, searchText }: { scope: Scope; searchText: string }): ReactElement {
  const { t } = useTranslation();
  const isGuest = useUid() === null;
  if (scope === 'members' && isGuest) {
    return (
      <GuestState
        icon="person-search"
        title={t('community.search.guestTitle')}
        message={t('community.search.guestMessage')}
      />
    );
  }
  if (searchText === '') {
    return (
      <EmptyState
        icon="search"
        title={t('community.search.idleTitle')}
        message={t('community.search.idleMessage')}
      />
    );
  }
  return scope === 'posts' ? (
    <PostResults searchText={searchText} />
  ) : (
    <MemberResults searchText={searchText} />
  );
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<{ scope?: string }>();
  const [scope, setScope] = useState<Scope>(parameters.scope === 'members' ? 'members' : 'posts');
  const [text, setText] = useState('');
  const searchText = useDebouncedText(normalizeText(text));

  return (
    <Screen avoidsKeyboard header={<BackHeader title={t('common.actions.search')} />}>
      <Column gap="md" style={styles.controls}>
        <SearchField
          autoFocus
          value={text}
          onChangeText={setText}
          placeholder={t('community.search.placeholder')}
        />
        <Segments
          options={SCOPES.map((value) => ({ value, label: t(`community.search.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      </Column>
      <SearchBody scope={scope} searchText={searchText} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: GUTTER, paddingBottom: spacing.sm },
});
