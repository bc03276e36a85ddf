import { RADIUS, SPACING } from '@/config/theme';
import { createThemedStyles } from '@/context/ThemeContext';

export const useInputStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: 50,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  padded: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  text: { fontSize: 16, color: colors.text },
  focused: { borderColor: colors.accentText, boxShadow: `0 0 0 1px ${colors.accentText}` },
  invalid: { borderColor: colors.danger },
}));
