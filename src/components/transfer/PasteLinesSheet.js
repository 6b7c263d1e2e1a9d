import { useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTransferActions } from '../../hooks/useTransfer';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { SPACING } from '../../ui/theme';
import { MAX_BAR_FONT_SCALE } from '../../ui/typography';
import { describeImportError } from './transferText';

const EXAMPLE_TEXT = '# Biology\nMock exam friday 90m !\n      Revise cells';

// Leaves room for the button above the keyboard.
const INPUT_WINDOW_FRACTION = 0.15;

export function PasteLinesSheet({ text, onChangeText, onPreview, onClose }) {
  const { previewPastedLines } = useTransferActions();
  const inputRef = useRef(null);
  const height = useWindowDimensions().height * INPUT_WINDOW_FRACTION;
  const { isBusy, error, runAction } = useAsyncAction(async () =>
    onPreview(await previewPastedLines(text)),
  );

  return (
    <Sheet
      title="Paste lines"
      subtitle="Indent for a step, use # to name a list."
      initialFocusRef={inputRef}
      onClose={onClose}
    >
      <TextField
        ref={inputRef}
        multiline
        label="One task per line"
        placeholder={EXAMPLE_TEXT}
        value={text}
        onChangeText={onChangeText}
        error={describeImportError(error)}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        textAlignVertical="top"
        style={{ height, paddingVertical: SPACING.md }}
      />
      <Button label="Preview" disabled={text.trim() === ''} isBusy={isBusy} onPress={runAction} />
    </Sheet>
  );
}
