import { StyleSheet, View } from 'react-native';
import { PillStrip } from '../../components/PillStrip';
import { layout } from '../../styles/theme';

/** A PillStrip that stays over the column of its list in a wide window. */
export const PanelPills = (props) => (
  <View style={layout.bar}>
    <View style={[layout.column, styles.overHairline]}>
      <PillStrip {...props} />
    </View>
  </View>
);

const styles = StyleSheet.create({ overHairline: { marginBottom: -1 } });
