import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoider } from '../../../components/KeyboardAvoider';
import { AreaMap } from '../../../components/map/AreaMap';
import { LocateButton } from '../../../components/map/LocateButton';
import { MapSheet } from '../../../components/map/MapSheet';
import { useLayoutHeight } from '../../../hooks/layout';
import { ConfirmRow } from './components/ConfirmRow';
import { PickerIntroduction } from './components/PickerIntroduction';
import { PointDetails } from './components/PointDetails';
import { SearchBar } from './components/SearchBar';
import { SearchResults } from './components/SearchResults';
import { usePointPicker } from './hooks/usePointPicker';
import { useStyles } from './styles';

/** Params: `end` (pickup or dropoff), an initial `point`, and `isEditing` to go back afterwards. */
export function PointPickerScreen({ route }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const picker = usePointPicker(route.params);
  const [barHeight, handleBarLayout] = useLayoutHeight();
  const [sheetHeight, setSheetHeight] = useState(0);

  return (
    <KeyboardAvoider style={styles.screen}>
      <View
        style={[styles.map, picker.isSearching && styles.hidden]}
        accessibilityElementsHidden={picker.isSearching}
        importantForAccessibility={picker.isSearching ? 'no-hide-descendants' : 'auto'}
      >
        <AreaMap
          hasMeetingPoints
          {...picker.mapContent}
          padding={{ top: barHeight, bottom: sheetHeight }}
          onPress={picker.selectPoint}
          onMeetingPointPress={({ lat, lng }) => picker.selectPoint({ lat, lng })}
        />
        <LocateButton
          style={[styles.locateButton, { bottom: sheetHeight }]}
          onLocate={picker.selectPoint}
        />
      </View>
      <View style={[styles.bar, { paddingTop: insets.top }]} onLayout={handleBarLayout}>
        <SearchBar
          value={picker.searchText}
          onChangeText={picker.setSearchText}
          onFocus={picker.openSearch}
        />
      </View>
      {picker.isSearching ? (
        <SearchResults picker={picker} />
      ) : (
        <MapSheet
          maxHeightRatio={0.42}
          footer={picker.point && <ConfirmRow picker={picker} />}
          onHeightChange={setSheetHeight}
        >
          {picker.point ? <PointDetails picker={picker} /> : <PickerIntroduction picker={picker} />}
        </MapSheet>
      )}
    </KeyboardAvoider>
  );
}
