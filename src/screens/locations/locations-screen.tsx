import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocations } from '../../locations/use-locations';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { layout } from '../../ui/layout';
import { Screen, ScreenContent } from '../../ui/screen';
import { Skeleton, SkeletonRows } from '../../ui/skeleton';
import { Input } from '../../ui/text-field';
import { spacing } from '../../ui/theme';
import { LocationList } from './location-list';

function SearchableLocations() {
  const { t } = useTranslation('locations');
  const [query, setQuery] = useState('');
  return (
    <>
      <View style={[layout.column, styles.search]}>
        <Input
          role="searchbox"
          label={t('search')}
          placeholder={t('search')}
          icon={Search}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          trailing={
            query !== '' && (
              <IconButton
                isInline
                icon={CircleX}
                label={t('clearSearch')}
                onPress={() => setQuery('')}
              />
            )
          }
        />
      </View>
      <LocationList query={query} />
    </>
  );
}

function LocationsContent() {
  const { t } = useTranslation(['locations', 'common']);
  const { status, locations, refresh } = useLocations();

  if (locations.length > 0) return <SearchableLocations />;
  if (status === 'loading') {
    return (
      <ScreenContent>
        <Skeleton>
          <SkeletonRows rowCount={1} />
          <SkeletonRows rowCount={4} />
        </Skeleton>
      </ScreenContent>
    );
  }
  const cause = status === 'failed' ? 'loadFailed' : 'noneAvailable';
  return (
    <ScreenContent>
      <EmptyState
        illustration="offline"
        title={t(`${cause}.title`)}
        message={t(`${cause}.message`)}
      >
        <Button label={t('common:retry')} onPress={refresh} />
      </EmptyState>
    </ScreenContent>
  );
}

export function LocationsScreen() {
  const { t } = useTranslation('locations');
  return (
    <Screen isSheet title={t('title')}>
      <LocationsContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingVertical: spacing.xs },
});
