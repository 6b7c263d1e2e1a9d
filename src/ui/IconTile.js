import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { RADIUS, useTheme } from './theme';

export function IconTile({ icon, color = 'primary', background = 'primarySoft' }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
  },
});
