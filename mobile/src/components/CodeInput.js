import { StyleSheet, TextInput, View } from 'react-native';
import { createStyles } from '../styles/theme';
import { Row } from './Layout';
import { Text } from './Text';

const NON_DIGITS = /\D/g;

/**
 * One box per character, under a transparent input that takes typing, pasting and autofill.
 * Characters that match `ignoredPattern`, such as a pasted space, are dropped.
 */
export function CodeInput({
  label,
  value,
  length,
  onChange,
  ignoredPattern = NON_DIGITS,
  ...inputProps
}) {
  const styles = useStyles();
  return (
    <View>
      <Row gap={length > 6 ? 'xs' : 'sm'} aria-hidden>
        {Array.from({ length }, (_, index) => (
          <View key={index} style={[styles.box, index === value.length && styles.activeBox]}>
            <Text variant={length > 6 ? 'h3' : 'h2'} maxFontSizeMultiplier={1.3}>
              {value[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        value={value}
        onChangeText={(text) =>
          onChange(text.toUpperCase().replace(ignoredPattern, '').slice(0, length))
        }
        style={[StyleSheet.absoluteFill, styles.input]}
        {...inputProps}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
  },
  activeBox: { borderWidth: 2, borderColor: colors.accent },
  // iOS ignores touches on a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
}));
