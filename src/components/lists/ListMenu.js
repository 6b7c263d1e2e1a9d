import { useState } from 'react';
import { useListActions } from '../../hooks/useLists';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { Sheet } from '../../ui/Sheet';
import { ListNameSheet } from './ListNameSheet';

/** The sheets that rename or delete `list`. `onDelete` is called just before a deletion. */
export function ListMenu({ list, onDelete, onClose }) {
  const { renameList, deleteList } = useListActions();
  const [openSheet, setOpenSheet] = useState('menu');

  async function saveName(name) {
    await renameList(list.id, name);
    onClose();
  }

  function confirmDeletion() {
    onDelete();
    deleteList(list.id);
  }

  if (openSheet === 'rename') {
    return (
      <ListNameSheet
        title="Rename list"
        submitLabel="Save"
        list={list}
        onSubmit={saveName}
        onClose={onClose}
      />
    );
  }
  if (openSheet === 'delete') {
    return (
      <ConfirmDialog
        title={`Delete “${list.name}”?`}
        message="Its tasks go with it. The Blocks you earned and your streak stay."
        confirmLabel="Delete"
        onConfirm={confirmDeletion}
        onCancel={onClose}
      />
    );
  }
  return (
    <Sheet
      title={list.name}
      subtitle={list.isShared && "A shared list stays for as long as you're buddies."}
      onClose={onClose}
    >
      <RowGroup>
        <Row icon="penLine" label="Rename" trailing={null} onPress={() => setOpenSheet('rename')} />
        {!list.isShared && (
          <Row
            isDestructive
            icon="trash"
            label="Delete list"
            trailing={null}
            onPress={() => setOpenSheet('delete')}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
