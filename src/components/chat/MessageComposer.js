import { MAX_MESSAGE_LENGTH, messageTextSchema } from '@focus-buddy-do/functions/domain/messages';
import { createObjectSchema } from '@focus-buddy-do/functions/domain/schemas';
import { countCodePoints } from '@focus-buddy-do/functions/domain/text';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useMessageDraft } from '../../hooks/useMessageDraft';
import { useOutboxActions } from '../../hooks/useOutbox';
import { useIsOffline } from '../../hooks/useSync';
import { FieldError } from '../../ui/FieldError';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { TextInput } from '../../ui/TextInput';
import { createThemedStyles, MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { formatNumber } from '../../utils/formatNumbers';
import { getFormErrors } from '../../utils/forms';

const MIN_LENGTH_FOR_COUNTER = MAX_MESSAGE_LENGTH - 200;
const MAX_INPUT_HEIGHT = 124;
// A longer placeholder would wrap on a small phone.
const MAX_PLACEHOLDER_LENGTH = 20;

// iOS measures an input that was cleared by its `value` with the previous text, so it would stay tall.
const EMPTY_INPUT_PROPS = Platform.OS === 'ios' ? { numberOfLines: 1 } : {};

const draftSchema = createObjectSchema({ text: messageTextSchema });

export function MessageComposer({ matchId, partner }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { sendMessage } = useOutboxActions();
  const isOffline = useIsOffline();
  const [draft, setDraft] = useMessageDraft(matchId);
  const text = messageTextSchema.cast(draft);
  const length = countCodePoints(text);
  const error = length > 0 ? getFormErrors(draftSchema, { text }).text : undefined;
  const canSend = length > 0 && !error && !isOffline;
  const label = `Message ${partner.firstName}`;

  function sendDraft() {
    sendMessage(matchId, text);
    setDraft('');
  }

  return (
    <View>
      <View style={styles.inputLine}>
        <TextInput
          multiline
          label={label}
          placeholder={label.length * fontScale > MAX_PLACEHOLDER_LENGTH ? 'Message' : label}
          value={draft}
          onChangeText={setDraft}
          style={styles.input}
          {...(draft === '' && EMPTY_INPUT_PROPS)}
        />
        <View style={styles.sendColumn}>
          {length >= MIN_LENGTH_FOR_COUNTER && (
            <Text
              aria-label={`${formatNumber(length)} of ${formatNumber(MAX_MESSAGE_LENGTH)} characters`}
              variant="badge"
              color={error ? 'danger' : 'textMuted'}
            >
              {formatNumber(MAX_MESSAGE_LENGTH - length)}
            </Text>
          )}
          <IconButton
            icon="arrowUp"
            label="Send"
            color={canSend ? 'onPrimary' : 'text'}
            background={canSend ? 'primary' : 'tile'}
            disabled={!canSend}
            onPress={sendDraft}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  inputLine: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm, marginBottom: 2 },
  input: {
    flex: 1,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.surfaceMuted,
  },
  sendColumn: { alignItems: 'center', gap: SPACING.sm },
}));
