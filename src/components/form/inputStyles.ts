import { createThemedStyles } from '../../context/ThemeContext';
import { radius, sizes, spacing, typography } from '../../theme';

export const useInputStyles = createThemedStyles(colors => ({
  box: {
    minHeight: sizes.control + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gap,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}` },
  invalid: { borderColor: colors.error },
  readOnly: { backgroundColor: colors.inset },
  // No lineHeight: iOS misplaces the baseline of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.gap,
    paddingHorizontal: 0,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  value: { flex: 1, paddingVertical: spacing.gap },
}));
