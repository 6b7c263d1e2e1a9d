import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useListActions } from '../../hooks/useLists';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { Sheet } from '../../ui/Sheet';
import { ListNameSheet } from './ListNameSheet';

export function ListMenuButton({ list }) {
  const navigation = useNavigation();
  const { renameList, deleteList } = useListActions();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  async function saveName(name) {
    await renameList(list.id, name);
    closeSheet();
  }

  function confirmDeletion() {
    navigation.goBack();
    deleteList(list.id);
  }

  return (
    <>
      <IconButton icon="ellipsis" label="List options" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <Sheet title={list.name} onClose={closeSheet}>
          <RowGroup>
            <Row
              icon="penLine"
              label="Rename"
              trailing={null}
              onPress={() => setOpenSheet('rename')}
            />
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
      )}
      {openSheet === 'rename' && (
        <ListNameSheet
          title="Rename list"
          submitLabel="Save"
          list={list}
          onSubmit={saveName}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmDialog
          title={`Delete “${list.name}”?`}
          message="Its tasks go with it. The Blocks you earned and your streak stay."
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onCancel={closeSheet}
        />
      )}
    </>
  );
}
