import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * Calls `children` with its own `{width, height}` and centers the result, which never affects that
 * size. It is transparent until the first layout.
 */
export function MeasuredView({ style, children }) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return (
    <View onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={style}>
      <View style={[StyleSheet.absoluteFill, styles.content, size.width === 0 && styles.hidden]}>
        {children(size)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
  hidden: { opacity: 0 },
});
