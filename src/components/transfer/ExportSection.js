import { useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLists } from '../../hooks/useLists';
import { useIsLoaded } from '../../hooks/useSync';
import { useTransferActions } from '../../hooks/useTransfer';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeader } from '../../ui/SectionHeader';
import { ActionRow } from './ActionRow';
import { ExportFilesSheet } from './ExportFilesSheet';
import { EXPORT_FAILED_MESSAGE } from './transferText';

/** Returns why there is nothing complete to export, or null. */
function useUnavailableReason() {
  const { privateLists, sharedLists } = useLists();
  const areListsLoaded = useIsLoaded('lists');
  const areTasksLoaded = useIsLoaded('tasks');
  if (!areListsLoaded || !areTasksLoaded) return 'Available once your tasks have loaded';
  return privateLists.length + sharedLists.length === 0 ? 'You have no lists to export yet' : null;
}

export function ExportSection() {
  const { createExportFiles, shareExportFile } = useTransferActions();
  const unavailableReason = useUnavailableReason();
  const [listedFiles, setListedFiles] = useState(null);
  const { isBusy, error, runAction } = useAsyncAction(async () => {
    const files = await createExportFiles();
    if (files.length === 1) await shareExportFile(files[0]);
    else setListedFiles(files);
  });

  return (
    <>
      <SectionHeader title="Export" />
      <RowGroup>
        <ActionRow
          icon="share"
          label="Export all lists"
          description={unavailableReason ?? 'Tasks, notes and steps in a JSON file'}
          isBusy={isBusy}
          errorMessage={error && EXPORT_FAILED_MESSAGE}
          onPress={unavailableReason ? undefined : runAction}
        />
      </RowGroup>
      {listedFiles && <ExportFilesSheet files={listedFiles} onClose={() => setListedFiles(null)} />}
    </>
  );
}
