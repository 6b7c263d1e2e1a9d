import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { createThemedStyles, RADIUS } from './theme';
import { Touchable } from './Touchable';

const Box = memo(function Box({ isChecked }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked && <Icon name="check" size={16} color="onPrimary" strokeWidth={2.5} />}
    </View>
  );
});

export function Checkbox({ label, isChecked, onChange, style }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.target, style]}
    >
      <Box isChecked={isChecked} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { width: 54, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.checkbox,
    borderWidth: 2,
    borderColor: colors.borderStrong,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
