import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '../constants/theme';
import { useCurrentLocation } from '../hooks/useCurrentLocation';
import HeaderTitle from './HeaderTitle';
import LocationSheet from './LocationSheet';
import PressableOpacity from './PressableOpacity';

/** Shows `title` above the current location, and opens the location sheet if there are several. */
export default function LocationHeaderTitle({ title }) {
  const { location, memberships } = useCurrentLocation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const subtitle = location && `${location.name} · ${location.city}`;

  if (memberships.length < 2) return <HeaderTitle title={title} subtitle={subtitle} />;
  return (
    <>
      <PressableOpacity
        aria-label={`${title}, ${subtitle}. Switch store`}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <HeaderTitle title={title} subtitle={subtitle} subtitleIcon="chevron-down" />
      </PressableOpacity>
      <LocationSheet visible={isSheetVisible} onDismiss={() => setIsSheetVisible(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
