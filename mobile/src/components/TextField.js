import { useState } from 'react';
import { TextInput } from 'react-native';
import { createStyles, useTheme } from '../styles/theme';
import { Column } from './Layout';
import { Text } from './Text';

/** A labelled input. `error` replaces `hint`. Other props go to `TextInput`. */
export function TextField({ label, hint, error, style, ...inputProps }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs" style={style}>
      <Text variant="smallStrong">{label}</Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
        {...inputProps}
      />
      {Boolean(error ?? hint) && (
        <Text
          variant="caption"
          color={error ? 'danger' : 'textSecondary'}
          role={error ? 'alert' : undefined}
        >
          {error ?? hint}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing, typography }) => ({
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.tones.danger.text },
}));
