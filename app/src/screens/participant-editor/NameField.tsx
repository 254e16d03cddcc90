import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import {
  createThemedStyles,
  FONTS,
  MAX_PINNED_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADII,
  useColors,
} from '../../theme';
import { getText } from '../../translations/getText';
import type { ParticipantDraft } from './participantDraft';

/** A longer name does not fit beside the score at the title size. */
const MAX_TITLE_LENGTH = 12;
const CAPTION_HEIGHT = 18;

interface NameFieldProps {
  draft: ParticipantDraft;
  /** A line of text below the name. */
  caption: ReactNode;
  ref: Ref<TextInput>;
}

/** The name as a title that becomes an input when pressed. It stays an input while the name is invalid. */
export function NameField({ draft, caption, ref }: NameFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const name = useStore(draft.store, (participant) => participant.name);
  const [isEditing, setIsEditing] = useState(draft.isNew);

  if (isEditing) {
    return (
      <View style={styles.inputGroup}>
        <TextInput
          ref={ref}
          aria-label={getText('editor.name')}
          placeholder={getText('editor.name')}
          placeholderTextColor={colors.onGradientSecondary}
          // Android draws the selection without the transparency that iOS adds.
          selectionColor={Platform.OS === 'android' ? colors.gradientBorder : colors.gradientSeries}
          cursorColor={colors.gradientSeries}
          selectionHandleColor={colors.gradientSeries}
          value={name}
          onChangeText={(text) => draft.setText({ name: text })}
          onBlur={() => setIsEditing(!draft.confirmName())}
          autoFocus
          autoCorrect={false}
          autoCapitalize="words"
          returnKeyType="done"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={styles.input}
        />
        {caption}
      </View>
    );
  }

  return (
    <View>
      <Touchable
        aria-label={getText('editor.editName', { name })}
        onPress={() => setIsEditing(true)}
        style={[styles.nameButton, caption ? styles.nameButtonOverCaption : null]}
      >
        <AppText
          variant={name.length > MAX_TITLE_LENGTH ? 'headline' : 'title'}
          color="onGradient"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={styles.name}
        >
          {name}
        </AppText>
        <Icon name="pencil-outline" size={16} color="onGradientSecondary" />
      </Touchable>
      {caption}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  inputGroup: { gap: 2 },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 0,
    borderRadius: RADII.field,
    borderWidth: 1.5,
    borderColor: colors.gradientSeries,
    backgroundColor: colors.gradientSurface,
    color: colors.onGradient,
    fontFamily: FONTS.semiBold,
    fontSize: 16,
  },
  nameButton: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: MIN_TOUCH_SIZE },
  // Extends the touch target over the caption.
  nameButtonOverCaption: { paddingBottom: CAPTION_HEIGHT, marginBottom: -CAPTION_HEIGHT, zIndex: 1 },
  name: { flexShrink: 1 },
}));
