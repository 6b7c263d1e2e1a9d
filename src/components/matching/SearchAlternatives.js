import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { SPACING } from '../../ui/theme';

export function SearchAlternatives() {
  const navigation = useNavigation();
  return (
    <ButtonRow>
      <Button
        label="Invite a friend"
        variant="soft"
        onPress={() => navigation.replace('Invite')}
        style={styles.button}
      />
      <Button
        label="Focus solo"
        variant="soft"
        onPress={() => navigation.replace('Focus')}
        style={styles.button}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: SPACING.xs },
});
