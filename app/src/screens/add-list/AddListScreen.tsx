import { hasExtraColumns, MAX_PARTICIPANT_COUNT } from '@rankshape/core';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FieldMessage } from '../../components/FieldMessage';
import { FormFooter } from '../../components/FormFooter';
import { GradientHeader } from '../../components/GradientHeader';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { TextField } from '../../components/TextField';
import { VirtualList } from '../../components/VirtualList';
import { DiscardChangesDialog } from '../../modals/DiscardChangesDialog';
import { useShowSnackbar } from '../../modals/SnackbarHost';
import type { ScreenProps } from '../../navigation/routes';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { useEvaluation, useRuntime } from '../../store/hooks';
import { addParticipants } from '../../store/participantActions';
import { getText } from '../../translations/getText';
import { DuplicatesBanner } from './DuplicatesBanner';
import { PreviewListRow } from './PreviewListRow';
import { buildPreviewRows, type PreviewRow } from './previewRows';

function getListErrorMessage(rows: PreviewRow[], participantCount: number): string | null {
  const remainingCount = MAX_PARTICIPANT_COUNT - participantCount;
  if (rows.length > remainingCount)
    return getText('addList.overLimit', { max: MAX_PARTICIPANT_COUNT, remainingCount });
  const overlongCount = rows.filter((row) => row.warning === 'too-long').length;
  return overlongCount > 0 ? getText('addList.overlong', { count: overlongCount }) : null;
}

export function AddListScreen({ navigation, route }: ScreenProps<'AddList'>): ReactElement {
  const { evaluationId } = route.params;
  const runtime = useRuntime();
  const showSnackbar = useShowSnackbar();
  const { participants } = useEvaluation(evaluationId).evaluation;
  const [text, setText] = useState('');
  const [removedKeys, setRemovedKeys] = useState(new Set<string>());
  const rows = useMemo(
    () => buildPreviewRows(text, participants, removedKeys),
    [text, participants, removedKeys],
  );
  const errorMessage = getListErrorMessage(rows, participants.length);
  const leaveGuard = useLeaveGuard(rows.length > 0);

  function changeText(newText: string): void {
    setText(newText);
    if (newText === '') setRemovedKeys(new Set());
  }

  function removeRows(removedRows: PreviewRow[]): void {
    setRemovedKeys(new Set([...removedKeys, ...removedRows.map((row) => row.key)]));
  }

  function submitList(): void {
    addParticipants(
      runtime,
      evaluationId,
      rows.map((row) => row.name),
    );
    showSnackbar({ message: getText('addList.added', { count: rows.length }) });
    leaveGuard.allowLeave();
    navigation.goBack();
  }

  return (
    <Screen header={<GradientHeader leaveButton="close" title={getText('participants.addList')} />}>
      <VirtualList
        data={rows}
        keyExtractor={(row) => row.key}
        renderItem={({ item, index }) => (
          <CardSegment index={index} count={rows.length}>
            <PreviewListRow row={item} index={index} onRemove={() => removeRows([item])} />
          </CardSegment>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <TextField
              label={getText('addList.names')}
              placeholder={getText('addList.placeholder')}
              value={text}
              onChangeText={changeText}
              errorMessage={errorMessage}
              multiline
              autoFocus
              autoCorrect={false}
              contentStyle={styles.input}
            />
            {hasExtraColumns(text) && (
              <FieldMessage color="textSecondary" message={getText('addList.firstColumn')} />
            )}
            <DuplicatesBanner rows={rows} onRemove={removeRows} />
            {rows.length > 0 && (
              <SectionHeader
                title={getText('addList.preview')}
                caption={getText('addList.nameCount', { count: rows.length })}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            illustration={<IconTile name="clipboard-list-outline" />}
            title={getText('addList.emptyTitle')}
            message={getText('addList.emptyMessage')}
          />
        }
      />
      <FormFooter>
        <Button
          label={getText('addList.submit', { count: rows.length })}
          isDisabled={rows.length === 0 || errorMessage !== null}
          onPress={submitList}
        />
      </FormFooter>
      <DiscardChangesDialog leaveGuard={leaveGuard} />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: 12, paddingBottom: 12 }, input: { height: 128 } });
