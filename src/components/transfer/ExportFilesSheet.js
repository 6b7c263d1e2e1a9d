import { useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTransferActions } from '../../hooks/useTransfer';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/FieldError';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { Sheet } from '../../ui/Sheet';
import { formatCount } from '../../utils/formatNumbers';
import { EXPORT_FAILED_MESSAGE } from './transferText';

/** Offers each file of a large export, because the share sheet takes one file at a time. */
export function ExportFilesSheet({ files, onClose }) {
  const { shareExportFile } = useTransferActions();
  // The share sheet does not report whether the user saved the file or cancelled.
  const [openedFiles, setOpenedFiles] = useState([]);
  const { error, runAction } = useAsyncAction(async (file) => {
    await shareExportFile(file);
    setOpenedFiles([...openedFiles, file]);
  });

  return (
    <Sheet
      title={`Your export has ${files.length} parts`}
      subtitle="It is too large for one file. Save every part; importing them all restores your lists."
      onClose={onClose}
    >
      <RowGroup>
        {files.map((file, index) => (
          <Row
            key={file.fileName}
            icon="fileText"
            label={`Part ${index + 1} of ${files.length}`}
            description={formatCount(file.taskCount, 'task')}
            value={openedFiles.includes(file) && 'Opened'}
            trailing={<Icon name="share" size={20} color="primary" />}
            onPress={() => runAction(file)}
          />
        ))}
      </RowGroup>
      <FieldError message={error && EXPORT_FAILED_MESSAGE} />
      <Button label="Done" variant="soft" onPress={onClose} />
    </Sheet>
  );
}
