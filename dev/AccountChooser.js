import { Modal, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { createId } from '../src/services/ids';
import { Button } from '../src/ui/Button';
import { Card } from '../src/ui/Card';
import { LIGHT_COLORS } from '../src/ui/colors';
import { Row } from '../src/ui/Row';
import { RowGroup } from '../src/ui/RowGroup';
import { Text } from '../src/ui/Text';
import { TextField } from '../src/ui/TextField';
import { SPACING } from '../src/ui/theme';
import { createFakeIdToken, SEEDED_ACCOUNTS } from './testAccounts.mjs';

const useChooserStore = create(() => ({ resolveChoice: null }));

/** Replaces Google's sign-in page. Resolves to an ID token, or to null if cancelled. */
export function chooseTestAccount() {
  return new Promise((resolveChoice) => useChooserStore.setState({ resolveChoice }));
}

function closeChooser(googleAccount) {
  useChooserStore.getState().resolveChoice(googleAccount && createFakeIdToken(googleAccount));
  useChooserStore.setState({ resolveChoice: null });
}

export function AccountChooser() {
  const isOpen = useChooserStore((state) => state.resolveChoice !== null);
  return (
    <Modal transparent visible={isOpen} onRequestClose={() => closeChooser(null)}>
      <View style={styles.backdrop}>
        <Card style={styles.card}>
          <Text variant="heading">Choose a test account</Text>
          <RowGroup>
            {Object.values(SEEDED_ACCOUNTS).map((account) => (
              <Row
                key={account.sub}
                icon="user"
                label={account.name}
                description="A month of history"
                onPress={() => closeChooser(account)}
              />
            ))}
            <Row
              icon="userPlus"
              label="New account"
              description="Starts at profile setup"
              onPress={() => closeChooser({ sub: createId() })}
            />
          </RowGroup>
          <TextField
            label="Other account id"
            autoCapitalize="none"
            onSubmitEditing={({ nativeEvent }) => closeChooser({ sub: nativeEvent.text })}
          />
          <Button label="Cancel" variant="outline" onPress={() => closeChooser(null)} />
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.gutter,
    backgroundColor: LIGHT_COLORS.scrim,
  },
  card: { gap: SPACING.md },
});
