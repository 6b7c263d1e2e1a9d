import { useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTransferActions } from '../../hooks/useTransfer';
import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeader } from '../../ui/SectionHeader';
import { FormExitGuard } from '../common/FormExitGuard';
import { ActionRow } from './ActionRow';
import { ImportPreviewSheet } from './ImportPreviewSheet';
import { PasteLinesSheet } from './PasteLinesSheet';
import { describeImportError } from './transferText';

export function ImportSection() {
  const { previewFile } = useTransferActions();
  const [preview, setPreview] = useState(null);
  const [isPasting, setIsPasting] = useState(false);
  // Not a stored draft: pasted text can exceed the size of a storage value.
  const [pastedText, setPastedText] = useState('');
  const fileAction = useAsyncAction(async () => setPreview(await previewFile()));

  function finishImport() {
    if (isPasting) setPastedText('');
    setIsPasting(false);
    setPreview(null);
  }

  return (
    <>
      <SectionHeader title="Import" />
      <RowGroup>
        <ActionRow
          icon="fileText"
          label="Choose a file"
          description="Todoist CSV, text or this app's export"
          isBusy={fileAction.isBusy}
          errorMessage={describeImportError(fileAction.error)}
          onPress={fileAction.runAction}
        />
        <Row
          icon="clipboardPaste"
          label="Paste lines"
          description="A list copied from another app"
          disabled={fileAction.isBusy}
          onPress={() => setIsPasting(true)}
        />
      </RowGroup>
      {isPasting && !preview && (
        <PasteLinesSheet
          text={pastedText}
          onChangeText={setPastedText}
          onPreview={setPreview}
          onClose={() => setIsPasting(false)}
        />
      )}
      {preview && (
        <ImportPreviewSheet
          preview={preview}
          onImported={finishImport}
          onClose={() => setPreview(null)}
        />
      )}
      <FormExitGuard hasChanges={pastedText.trim() !== ''} />
    </>
  );
}
