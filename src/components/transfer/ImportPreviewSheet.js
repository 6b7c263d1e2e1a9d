import { useMemo } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTransferActions } from '../../hooks/useTransfer';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { SectionList } from '../../ui/SectionList';
import { Sheet } from '../../ui/Sheet';
import { formatNumber } from '../../utils/formatNumbers';
import { countListTasks } from '../../utils/transfer/importLimits';
import { ImportPreviewRow } from './ImportPreviewRow';
import { describeImportSize } from './transferText';

const renderItem = (item) => <ImportPreviewRow item={item} />;

function createSections({ lists, warnings }) {
  const listSection = {
    id: 'lists',
    title: 'Lists',
    items: lists.map((list, index) => ({ id: `list/${index}`, list })),
  };
  const warningSection = {
    id: 'warnings',
    title: `Check first · ${formatNumber(warnings.length)}`,
    color: 'rewardText',
    items: warnings.map((warning, index) => ({ id: `warning/${index}`, warning })),
  };
  const taskSections = lists.map(({ name, tasks }, listIndex) => ({
    id: `tasks/${listIndex}`,
    title: name,
    items: tasks.map((fields, index) => ({ id: `task/${listIndex}/${index}`, fields })),
  }));
  return [warningSection, listSection, ...taskSections];
}

/** `preview` is the value of parseImportFile. */
export function ImportPreviewSheet({ preview, onImported, onClose }) {
  const { importLists } = useTransferActions();
  const sections = useMemo(() => createSections(preview), [preview]);
  const { lists } = preview;
  const sizeText = describeImportSize({
    taskCount: countListTasks(lists),
    listCount: lists.length,
  });
  const { isBusy, runAction } = useAsyncAction(async () => {
    await importLists(lists);
    onImported();
  });

  return (
    <Sheet
      isFullHeight
      title="Ready to import"
      subtitle={`${sizeText}. Nothing is saved yet.`}
      onClose={onClose}
    >
      <SectionList hasGutter={false} sections={sections} renderItem={renderItem} />
      <ButtonRow>
        <Button label="Cancel" variant="outline" disabled={isBusy} onPress={onClose} />
        <Button label="Import" isBusy={isBusy} onPress={runAction} />
      </ButtonRow>
    </Sheet>
  );
}
