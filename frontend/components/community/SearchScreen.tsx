import { normalizeText } from '@onetwo/domain/common/text';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUid } from '../../hooks/account/useSession';
import { useDebouncedText } from '../../hooks/common/useDebouncedText';
import { useTranslation } from '../../hooks/common/useTranslation';
import { BackHeader } from '../common/BackHeader';
import { EmptyState } from '../common/EmptyState';
import { GuestState } from '../common/GuestState';
import { Screen } from '../common/Screen';
import { SearchField } from '../common/SearchField';
import { Segments } from '../common/Segments';
import { GUTTER, spacing } from '../theme/tokens';
import { MemberResults, PostResults } from './SearchResults';
import { SearchSuggestions } from './SearchSuggestions';

const SCOPES = ['posts', 'members'] as const;
type Scope = (typeof SCOPES)[number];

interface SearchBodyProps {
  scope: Scope;
  searchText: string;
  onSearch: (text: string) => void;
}

function SearchBody({ scope, searchText, onSearch }: SearchBodyProps): ReactElement {
  const { t } = useTranslation();
  const isGuest = useUid() === null;
  if (scope === 'posts') {
    return searchText === '' ? (
      <SearchSuggestions onSearch={onSearch} />
    ) : (
      <PostResults searchText={searchText} />
    );
  }
  if (isGuest) {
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
        icon="person-search"
        title={t('community.search.idleTitle')}
        message={t('community.search.idleMessage')}
      />
    );
  }
  return <MemberResults searchText={searchText} />;
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<{ scope?: string }>();
  const [scope, setScope] = useState<Scope>(parameters.scope === 'members' ? 'members' : 'posts');
  const [text, setText] = useState('');
  const searchText = useDebouncedText(normalizeText(text));

  const searchField = (
    <SearchField
      autoFocus
      value={text}
      onChangeText={setText}
      placeholder={t('community.search.placeholder')}
      style={styles.field}
    />
  );

  return (
    <Screen avoidsKeyboard header={<BackHeader title={searchField} />}>
      <Segments
        options={SCOPES.map((value) => ({ value, label: t(`community.search.${value}`) }))}
        value={scope}
        onChange={setScope}
        style={styles.scopes}
      />
      <SearchBody scope={scope} searchText={searchText} onSearch={setText} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginRight: spacing.sm },
  scopes: { marginHorizontal: GUTTER, marginVertical: spacing.xs },
});
