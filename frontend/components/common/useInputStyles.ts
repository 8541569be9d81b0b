import { createStyles } from '../theme/createStyles';
import { radius, spacing } from '../theme/tokens';

/** The box that text, search and picker fields share. */
export const useInputStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primaryText },
  invalid: { borderColor: colors.danger },
  content: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
}));
