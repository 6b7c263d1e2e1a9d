import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IconButton } from '../../ui/IconButton';
import { ListMenu } from './ListMenu';

export function ListMenuButton({ list }) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="ellipsis" label="List options" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ListMenu list={list} onDelete={navigation.goBack} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
