import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeader } from '../../ui/SectionHeader';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { SignOutDialog } from './SignOutDialog';

export function AccountSection() {
  const navigation = useNavigation();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  return (
    <>
      <SectionHeader title="Account" />
      <RowGroup>
        <Row
          icon="download"
          label="Import and export"
          onPress={() => navigation.navigate('ImportExport')}
        />
        <Row icon="info" label="About" onPress={() => navigation.navigate('About')} />
        <Row
          icon="logOut"
          label="Sign out"
          trailing={null}
          onPress={() => setOpenDialog('signOut')}
        />
        <Row
          isDestructive
          icon="trash"
          label="Delete account"
          trailing={null}
          onPress={() => setOpenDialog('delete')}
        />
      </RowGroup>
      {openDialog === 'signOut' && <SignOutDialog onClose={closeDialog} />}
      {openDialog === 'delete' && <DeleteAccountDialog onClose={closeDialog} />}
    </>
  );
}
