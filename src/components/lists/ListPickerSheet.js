import { useLists } from '../../hooks/useLists';
import { OptionSheet } from '../../ui/OptionSheet';

/** A choice among the user's private lists. */
export function ListPickerSheet({ selectedListId, ...props }) {
  const { privateLists } = useLists();
  const options = privateLists.map(({ id, name }) => ({ value: id, label: name }));
  return <OptionSheet options={options} selectedValue={selectedListId} {...props} />;
}
