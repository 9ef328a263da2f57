import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useDeferredValue, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { YStack } from 'tamagui';

import type { AthleteData, Coordinates } from '../../api/schema.generated';
import { findNearestCity } from '../../lib/cities/findNearestCity';
import { MIN_CITY_NAME_LENGTH, searchCities } from '../../lib/cities/searchCities';
import { useServices } from '../../services/ServicesContext';
import type { LocationOutcome } from '../../services/device';
import { Banner } from '../ui/Banner';
import { BottomSheet } from '../ui/BottomSheet';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { SheetContent } from '../ui/SheetContent';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

export type Home = Pick<AthleteData, 'homeLat' | 'homeLon' | 'homeCity'>;

export const NO_HOME: Home = { homeLat: undefined, homeLon: undefined, homeCity: undefined };

const MAX_QUERY_LENGTH = 100;
const MAX_CITY_COUNT = 5;
/** Room for the longest list, so that the field stays in place while the matches change. */
const LIST_MIN_HEIGHT = 320;

const LOCATION_FAILURES = {
  denied: 'Location is switched off for Startworthy. Type your city instead.',
  unavailable: 'We couldn’t find your location. Type your city instead.',
};

interface HomeSheetProps {
  isOpen: boolean;
  value: Home;
  onChange: (home: Home) => void;
  onClose: () => void;
}

export function HomeSheet({ isOpen, value, onChange, onClose }: HomeSheetProps): ReactElement {
  function chooseHome(home: Home): void {
    onChange(home);
    onClose();
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} label="Your home">
      <HomeForm currentCity={value.homeCity} onChoose={chooseHome} />
    </BottomSheet>
  );
}

function HomeForm({ currentCity, onChoose }: { currentCity?: string; onChoose: (home: Home) => void }): ReactElement {
  const { locationService } = useServices();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const isSearching = query.length >= MIN_CITY_NAME_LENGTH;
  const cities = isSearching ? searchCities(query, MAX_CITY_COUNT) : [];
  const location = useMutation({
    mutationFn: () => locationService.getCurrentLocation(),
    gcTime: 0,
  });
  const locationStatus = location.isError ? 'unavailable' : location.data?.status;

  function choosePoint({ lat, lon }: Coordinates, homeCity: string): void {
    onChoose({ homeLat: lat, homeLon: lon, homeCity });
  }

  function applyLocation(outcome: LocationOutcome): void {
    if (outcome.status === 'located') choosePoint(outcome.coordinates, findNearestCity(outcome.coordinates).name);
    else inputRef.current?.focus();
  }

  return (
    <SheetContent title="Your home" isFullWidth>
      <YStack paddingHorizontal="gutter" paddingBottom="lg">
        <TextField
          ref={inputRef}
          label="City"
          isLabelHidden
          icon="search"
          placeholder="Type your city"
          value={text}
          onChangeText={setText}
          autoCorrect={false}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="words"
          returnKeyType="search"
        />
      </YStack>
      <YStack minHeight={LIST_MIN_HEIGHT}>
        {!isSearching && locationStatus !== undefined && locationStatus !== 'located' && (
          <YStack paddingHorizontal="gutter" paddingBottom="lg">
            <Banner icon="map-pin" tone="warning" message={LOCATION_FAILURES[locationStatus]} />
          </YStack>
        )}
        {cities.map((city) => (
          <ListRow key={city.id} title={city.name} caption={city.area} onPress={() => choosePoint(city, city.name)} />
        ))}
        {isSearching && cities.length === 0 && (
          <Text color="text-secondary" paddingHorizontal="gutter" paddingBottom="lg" aria-live="polite">
            No city by that name. Check the spelling, or try the nearest larger town.
          </Text>
        )}
        {cities.length === 0 && (
          <ListRow
            title="Use my location"
            caption={location.isPending ? 'Finding you…' : 'Read once, to find races near you'}
            leading={<IconTile icon="navigation" />}
            trailing={location.isPending && <Spinner />}
            // The callback of `mutate` is dropped once the sheet has closed, so a late position changes nothing.
            onPress={() => !location.isPending && location.mutate(undefined, { onSuccess: applyLocation })}
          />
        )}
        {!isSearching && currentCity !== undefined && (
          <ListRow
            title={`Remove ${currentCity}`}
            caption="Search then shows races anywhere"
            leading={<IconTile icon="x" tone="neutral" />}
            onPress={() => onChoose(NO_HOME)}
          />
        )}
      </YStack>
    </SheetContent>
  );
}
