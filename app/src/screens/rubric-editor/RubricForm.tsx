import type { ComponentRef, ReactElement } from 'react';
import { useAnimatedRef } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { FormFooter } from '../../components/FormFooter';
import { FormScrollView } from '../../components/FormScrollView';
import { GradientHeader } from '../../components/GradientHeader';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { DiscardChangesDialog } from '../../modals/DiscardChangesDialog';
import { getText } from '../../translations/getText';
import { CategoryList } from './CategoryList';
import { NAME_FIELD_ID } from './draftErrors';
import type { RubricFormState } from './useRubricForm';

interface RubricFormProps {
  title: string;
  form: RubricFormState;
  /** Called only when `form.draft` is valid. */
  onSubmit: () => void;
}

export function RubricForm({ title, form, onSubmit }: RubricFormProps): ReactElement {
  const scrollViewRef = useAnimatedRef<ComponentRef<typeof FormScrollView>>();

  function submitForm(): void {
    if (form.validateDraft()) onSubmit();
    else scrollViewRef.current?.assureFocusedInputVisible();
  }

  return (
    <Screen header={<GradientHeader leaveButton="back" title={title} />}>
      {/* A drag hides the keyboard, which must not scroll the list under the finger. */}
      <FormScrollView ref={scrollViewRef} disableScrollOnKeyboardHide>
        <Section title={getText('rubricEditor.name')}>
          <TextField
            {...form.getFocusProps(NAME_FIELD_ID)}
            label={getText('rubricEditor.nameLabel')}
            placeholder={getText('rubricEditor.namePlaceholder')}
            value={form.draft.name}
            onChangeText={form.setName}
            errorMessage={form.errors.get(NAME_FIELD_ID)}
            autoFocus={form.draft.name === ''}
          />
        </Section>
        <CategoryList form={form} scrollableRef={scrollViewRef} />
      </FormScrollView>
      <FormFooter>
        <Button label={getText('rubricEditor.save')} isDisabled={form.hasInvalidText} onPress={submitForm} />
      </FormFooter>
      <DiscardChangesDialog leaveGuard={form.leaveGuard} />
    </Screen>
  );
}
