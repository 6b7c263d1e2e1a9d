import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { RADIUS } from '../../ui/theme';

/** A timer control without text, on a hero surface. */
export function TimerIconButton(props) {
  return (
    <IconButton
      isFilled
      iconSize={16}
      color="onHero"
      background="heroRaised"
      style={styles.button}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.input },
});
