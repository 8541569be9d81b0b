import type { Profile } from '@onetwo/domain/account/profile';
import { useState, type ReactElement } from 'react';
import { useDebouncedText } from '../../../hooks/common/useDebouncedText';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useMemberSearch } from '../../../hooks/profile/useMemberSearch';
import { MemberRow } from '../../account/MemberRow';
import { EmptyState } from '../../common/EmptyState';
import { ListSheet } from '../../common/ListSheet';
import { ListSkeleton } from '../../common/ListSkeleton';
import { QueryView } from '../../common/QueryView';
import { SearchField } from '../../common/SearchField';

interface MemberPickerSheetProps {
  onSelect: (member: Profile) => void;
  onClose: () => void;
}

export function MemberPickerSheet({ onSelect, onClose }: MemberPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useMemberSearch(useDebouncedText(text));
  const renderEmptyState = (key: 'prompt' | 'noMatch'): ReactElement => (
    <EmptyState
      icon="person-search"
      title={t(`tournaments.memberPicker.${key}`)}
      message={t('tournaments.memberPicker.explanation')}
    />
  );
  return (
    <ListSheet
      isOpen
      onClose={onClose}
      title={t('tournaments.boutForm.member')}
      header={
        <SearchField
          value={text}
          onChangeText={setText}
          placeholder={t('tournaments.memberPicker.search')}
        />
      }
      data={query.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <MemberRow userId={item.id} onPress={() => onSelect(item)} />}
      ListEmptyComponent={
        text.trim() === '' ? (
          renderEmptyState('prompt')
        ) : (
          <QueryView
            query={query}
            skeleton={<ListSkeleton rowCount={4} variant="row" hasGutter={false} />}
          >
            {() => renderEmptyState('noMatch')}
          </QueryView>
        )
      }
    />
  );
}
