import { useState, type ReactElement } from 'react';
import { TextField } from '../../components/TextField';
import { ConfirmDialog } from '../../modals/ConfirmDialog';
import { getText } from '../../translations/getText';

interface DeleteAllDataDialogProps {
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteAllDataDialog({ onConfirm, onCancel }: DeleteAllDataDialogProps): ReactElement {
  const [text, setText] = useState('');
  const confirmationWord = getText('deleteAllData.confirmationWord');
  // A keyboard appends a space to a word that is picked from its suggestions.
  const typedWord = text.trim();
  const isConfirmed = typedWord === confirmationWord;
  const hasWrongCase = !isConfirmed && typedWord.toUpperCase() === confirmationWord;

  return (
    <ConfirmDialog
      icon="trash-can-outline"
      title={getText('deleteAllData.title')}
      message={getText('deleteAllData.message')}
      confirmLabel={getText('deleteAllData.confirm')}
      hasTextField
      isConfirmDisabled={!isConfirmed}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <TextField
        label={getText('deleteAllData.prompt')}
        placeholder={getText('deleteAllData.prompt')}
        // Uncontrolled: a portal passes props one commit late, so a controlled value would revert each keystroke.
        onChangeText={setText}
        errorMessage={hasWrongCase ? getText('deleteAllData.capitalsHint') : null}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </ConfirmDialog>
  );
}
