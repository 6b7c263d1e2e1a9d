import { View } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { createThemedStyles, RADIUS } from '../../ui/theme';

export function FramedAvatar({ style, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <Avatar {...props} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { padding: 5, borderRadius: RADIUS.pill, backgroundColor: colors.surface },
}));
