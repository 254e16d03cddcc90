import { getTextError, TEXT_LIMITS } from '@rankshape/core';
import type { ReactElement } from 'react';
import { getTextErrorMessage } from '../../components/getTextErrorMessage';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import type { EvaluationText } from '../../store/evaluationActions';
import { getText } from '../../translations/getText';

export function isEvaluationTextValid({ title, note }: EvaluationText): boolean {
  return !getTextError(title, TEXT_LIMITS.evaluationTitle) && !getTextError(note, TEXT_LIMITS.evaluationNote);
}

interface EvaluationFieldsProps {
  text: EvaluationText;
  onChange: (text: EvaluationText) => void;
  /** A blank title is reported only after a submit attempt. */
  isSubmitted: boolean;
  autoFocus?: boolean;
}

export function EvaluationFields({
  text,
  onChange,
  isSubmitted,
  autoFocus,
}: EvaluationFieldsProps): ReactElement {
  const blankMessage = isSubmitted ? getText('evaluationForm.titleBlank') : null;
  return (
    <Section title={getText('evaluationForm.title')}>
      <TextField
        label={getText('evaluationForm.title')}
        placeholder={getText('evaluationForm.titlePlaceholder')}
        value={text.title}
        onChangeText={(title) => onChange({ ...text, title })}
        errorMessage={getTextErrorMessage(text.title, TEXT_LIMITS.evaluationTitle, blankMessage)}
        autoFocus={autoFocus}
        returnKeyType="done"
      />
      <TextField
        label={getText('common.note')}
        placeholder={getText('common.notePlaceholder')}
        value={text.note}
        onChangeText={(note) => onChange({ ...text, note })}
        errorMessage={getTextErrorMessage(text.note, TEXT_LIMITS.evaluationNote)}
        multiline
      />
    </Section>
  );
}
