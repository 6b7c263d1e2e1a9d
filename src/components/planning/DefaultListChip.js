import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDefaultList } from '../../hooks/useDefaultList';
import { Chip } from '../../ui/Chip';
import { ListPickerSheet } from '../lists/ListPickerSheet';

/** Names the list that receives a task added outside a list, and lets the user change it. */
export function DefaultListChip() {
  const { listId, listName, selectList } = useDefaultList();
  const [isPicking, setIsPicking] = useState(false);
  if (!listId) return <Chip icon="listTodo" label={listName} />;
  return (
    <>
      <Chip
        icon="listTodo"
        trailingIcon="chevronDown"
        label={listName}
        accessibilityLabel={`List, ${listName}`}
        onPress={() => setIsPicking(true)}
        style={styles.chip}
      />
      {isPicking && (
        <ListPickerSheet
          title="Add to"
          selectedListId={listId}
          onSelect={selectList}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 200 },
});
