import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { createThemedStyles, useColors } from '../../../context/ThemeContext';
import { countCharacters } from '../../../domain/resume/limits';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { MAX_FONT_SCALE_BY_VARIANT, radius, sizes, spacing, typography } from '../../../theme';

interface CountedInputProps extends TextInputProps {
  value: string;
  /** Longer text is kept, and its excess is shown below the input. */
  lengthLimit: number;
  isCounterPinned?: boolean;
  warning?: string;
  /** Replaces the excess and the warning. */
  error?: string;
}

const MAX_EXCESS_LINE_COUNT = 3;

/** The text past `lengthLimit`, from the start of the word that crosses it. */
function getExcessText(text: string, lengthLimit: number): string {
  const characters = Array.from(text);
  const wordStartIndex = characters.lastIndexOf(' ', lengthLimit) + 1;
  return characters.slice(wordStartIndex || lengthLimit).join('');
}

/** A borderless input that grows with its text, and counts characters while it has focus. */
export function CountedInput({
  value,
  lengthLimit,
  isCounterPinned = false,
  warning,
  error,
  ...inputProps
}: CountedInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  const length = countCharacters(value);
  const excessLength = length - lengthLimit;
  const isTooLong = excessLength > 0;
  const message =
    error ?? (isTooLong ? t('resume.editor.excess', { count: excessLength }) : warning);
  const messageColor = error || isTooLong ? 'error' : 'warning';
  return (
    <View style={[styles.container, isFocused && styles.focused]}>
      <View>
        {/* This invisible copy sets the height; the space keeps a trailing line break in it. */}
        <AppText aria-hidden style={[styles.text, styles.sizer]}>
          {value || inputProps.placeholder}{' '}
        </AppText>
        <TextInput
          {...inputProps}
          value={value}
          multiline
          scrollEnabled={false}
          maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT.body}
          placeholderTextColor={colors.secondaryText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.text, styles.input]}
        />
      </View>
      {isTooLong && !error && (
        <AppText
          variant="caption"
          color="error"
          numberOfLines={MAX_EXCESS_LINE_COUNT}
          style={styles.excess}
        >
          {t('resume.editor.excessText', { text: getExcessText(value, lengthLimit) })}
        </AppText>
      )}
      <View style={styles.footer}>
        {message ? <Icon name="alert-circle-outline" size={14} color={messageColor} /> : null}
        <View style={styles.message}>
          {message ? (
            <AppText role={error ? 'alert' : undefined} variant="caption" color={messageColor}>
              {message}
            </AppText>
          ) : null}
        </View>
        {(isCounterPinned || isFocused || isTooLong) && (
          <AppText variant="caption" color={isTooLong ? 'error' : 'secondaryText'}>
            {length} / {lengthLimit}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
    borderRadius: radius.input,
  },
  focused: { boxShadow: `0 0 0 2px ${colors.link}` },
  text: { paddingTop: spacing.gap, paddingBottom: spacing.xs, paddingHorizontal: 0 },
  sizer: { minHeight: sizes.touchTarget, opacity: 0 },
  input: {
    ...typography.body,
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: colors.text,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  excess: {
    alignSelf: 'flex-start',
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: colors.errorFill,
  },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  message: { flex: 1 },
}));
