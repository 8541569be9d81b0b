import type { FeedSort } from '@onetwo/domain/community/feed';
import { boardSchema, type Board } from '@onetwo/domain/community/post';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useRegionName } from '../../hooks/region/useRegionName';
import { showFollowingFeed, useFeedStore } from '../../store/feedStore';
import { useSettingsStore } from '../../store/settingsStore';
import { requireSignIn } from '../../store/signInPromptStore';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { RegionSheet } from '../region/RegionSheet';
import { useTheme } from '../theme/useTheme';

interface FeedFiltersProps {
  board: Board | null;
  sort: FeedSort;
  regionCode: string | null;
  isFollowing: boolean;
}

export function FeedFilters({
  board,
  sort,
  regionCode,
  isFollowing,
}: FeedFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const [isChoosingRegion, setIsChoosingRegion] = useState(false);
  const regionName = useRegionName(regionCode);

  function toggleSort(): void {
    useFeedStore.setState({ sort: sort === 'newest' ? 'recommended' : 'newest' });
  }

  function toggleRegion(): void {
    if (useSettingsStore.getState().regionCode === null) setIsChoosingRegion(true);
    else useFeedStore.setState({ isRegionOnly: regionCode === null });
  }

  function toggleFollowing(): void {
    if (isFollowing) useFeedStore.setState({ isFollowingOnly: false });
    else requireSignIn(showFollowingFeed);
  }

  return (
    <View>
      <ChipRow>
        {[null, ...boardSchema.options].map((option) => (
          <Chip
            key={option ?? 'all'}
            label={t(`community.boards.${option ?? 'all'}`)}
            isSelected={option === board}
            onPress={() => useFeedStore.setState({ board: option })}
          />
        ))}
      </ChipRow>
      <ChipRow>
        <Chip
          size="small"
          label={t(`community.feed.${sort}`)}
          trailingIcon="swap-vert"
          onPress={toggleSort}
        />
        <Chip
          size="small"
          icon={isCompact ? undefined : 'place'}
          label={regionName ?? t('community.feed.myRegion')}
          isSelected={regionCode !== null}
          onPress={toggleRegion}
        />
        <Chip
          size="small"
          icon={isCompact ? undefined : 'people'}
          label={t('community.feed.following')}
          isSelected={isFollowing}
          onPress={toggleFollowing}
        />
        {regionCode !== null && (
          <Chip
            size="small"
            label={t('community.feed.changeRegion')}
            onPress={() => setIsChoosingRegion(true)}
          />
        )}
      </ChipRow>
      <RegionSheet
        isOpen={isChoosingRegion}
        onClose={() => setIsChoosingRegion(false)}
        onSelect={() => useFeedStore.setState({ isRegionOnly: true })}
      />
    </View>
  );
}
