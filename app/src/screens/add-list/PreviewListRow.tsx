import { TEXT_LIMITS } from '@rankshape/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { getTextErrorMessage } from '../../components/getTextErrorMessage';
import { IconButton } from '../../components/IconButton';
import { RankNumber } from '../../list-items/RankNumber';
import { getText } from '../../translations/getText';
import type { PreviewRow } from './previewRows';

interface PreviewListRowProps {
  row: PreviewRow;
  index: number;
  onRemove: () => void;
}

export function PreviewListRow({
  row: { name, warning },
  index,
  onRemove,
}: PreviewListRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <RankNumber rank={index + 1} />
      <View style={styles.text}>
        <AppText variant="headline" numberOfLines={5}>
          {name}
        </AppText>
        {warning === 'too-long' && (
          <AppText variant="caption" color="danger">
            {getTextErrorMessage(name, TEXT_LIMITS.participantName)}
          </AppText>
        )}
        {(warning === 'existing' || warning === 'repeated') && (
          <AppText variant="caption" color="warningText">
            {getText(`addList.${warning}`)}
          </AppText>
        )}
      </View>
      <IconButton
        icon="minus-circle-outline"
        label={getText('addList.remove', { name })}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 14,
    paddingRight: 4,
    paddingVertical: 2,
  },
  text: { flex: 1, paddingVertical: 6 },
});
