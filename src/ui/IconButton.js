import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { RADIUS, useTheme } from './theme';
import { Touchable } from './Touchable';

/** `label` is required: it is the only name that a screen reader has for the button. */
export function IconButton({ icon, iconSize, color, background, isFilled, style, ...props }) {
  const { colors } = useTheme();
  return (
    <Touchable
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
      {...props}
    >
      <Icon name={icon} size={iconSize} color={color} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
