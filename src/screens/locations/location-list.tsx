import { selectionAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { openPaywallForLocation } from '../../components/open-paywall';
import { useLanguage } from '../../i18n/use-language';
import { isLocationLocked } from '../../locations/location-selection';
import { useFavourites, useLocations, useLocationSections } from '../../locations/use-locations';
import { EmptyState } from '../../ui/empty-state';
import { GroupItem, GroupTitle } from '../../ui/group';
import { useScrollProps } from '../../ui/screen';
import { spacing } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useConnectionActions } from '../../vpn/use-connection';
import { LocationRow } from './location-row';
import { SuggestedRow } from './suggested-row';

/** Section headers and footers count as items; this fills the tallest phone. */
const INITIAL_ITEM_COUNT = 20;

export function LocationList({ query }: { query: string }) {
  const { t } = useTranslation('locations');
  const { suggested, selected, isSuggestedSelected, isEntitled, refresh } = useLocations();
  const sections = useLocationSections(query, useLanguage());
  const { favouriteIds, toggleFavourite } = useFavourites();
  const { selectLocation } = useConnectionActions();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const scrollProps = useScrollProps({ refreshing: isRefreshing, onRefresh: refreshList });
  const isSearching = query.trim() !== '';

  async function refreshList() {
    setIsRefreshing(true);
    if (!(await refresh())) showToast(t('refreshFailed'), 'danger');
    setIsRefreshing(false);
  }

  function selectAndClose(locationId: string | null) {
    void selectionAsync();
    const result = selectLocation(locationId);
    router.back();
    if (result.type === 'openPaywall') openPaywallForLocation(result.locationId);
  }

  return (
    <SectionList
      {...scrollProps}
      sections={sections.map(({ key, entries }) => ({ key, data: entries }))}
      keyExtractor={({ location }) => location.id}
      initialNumToRender={INITIAL_ITEM_COUNT}
      keyboardDismissMode="on-drag"
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={
        suggested && !isSearching ? (
          <View style={styles.sectionEnd}>
            <SuggestedRow
              location={suggested}
              isSelected={isSuggestedSelected}
              onSelect={() => selectAndClose(null)}
            />
          </View>
        ) : undefined
      }
      ListEmptyComponent={
        <EmptyState
          illustration="noResults"
          title={t('noResults.title')}
          message={t('noResults.message')}
        />
      }
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionTitle}>
          <GroupTitle>{t(`sections.${section.key}`)}</GroupTitle>
        </View>
      )}
      renderSectionFooter={() => <View style={styles.sectionEnd} />}
      renderItem={({ item: entry, index, section }) => (
        <GroupItem index={index} itemCount={section.data.length}>
          <LocationRow
            entry={entry}
            isSelected={!isSuggestedSelected && entry.location.id === selected?.id}
            isLocked={isLocationLocked(entry.location, isEntitled)}
            isFavourite={favouriteIds.includes(entry.location.id)}
            onSelect={() => selectAndClose(entry.location.id)}
            onToggleFavourite={() => toggleFavourite(entry.location.id)}
          />
        </GroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingBottom: spacing.sm },
  sectionEnd: { paddingBottom: spacing.lg },
});
