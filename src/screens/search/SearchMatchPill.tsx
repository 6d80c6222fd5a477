import { StyleSheet, View } from 'react-native';
import { StatusPill } from '../../components/StatusPill';

/** Marks the row that a search result opened, in words as well as by the row's colour. */
export function SearchMatchPill() {
  return (
    <View style={styles.row}>
      <StatusPill label="Search match" icon="search" tone="warning" />
    </View>
  );
}

const styles = StyleSheet.create({
  // The pill has the colour of its row, so its padding would look like an indent.
  row: { flexDirection: 'row', marginLeft: -8 },
});
