import { CONTROL_HEIGHT, createThemedStyles, fonts, radii, spacing } from '../../theme';

export const useFieldStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.surface,
  },
  // An inset shadow thickens the border without moving the content.
  focusedBox: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  invalidBox: { borderColor: colors.critical, boxShadow: `inset 0 0 0 1px ${colors.critical}` },
  value: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.semiBold,
    fontSize: 19,
    color: colors.textStrong,
  },
  input: { alignSelf: 'stretch', outlineWidth: 0, outlineStyle: 'solid' },
}));
