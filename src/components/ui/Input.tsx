import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { Icon } from './Icon';

export interface InputProps extends TextInputProps {
  icon?: LucideIcon;
  trailing?: ReactNode;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** The bare box that every kind of text field is drawn in. */
export function Input({ icon, trailing, invalid, style, onFocus, onBlur, ...rest }: InputProps) {
  const [focused, setFocused] = useState(false);

  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} tone={focused ? 'accent' : 'muted'} />
        </View>
      )}
      <TextInput
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        style={[styles.input, icon && styles.afterIcon, rest.multiline && styles.multiline, style]}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...rest}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.wash,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    color: colors.text,
    fontSize: 16,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  afterIcon: { paddingLeft: spacing.lg + sizes.icon + spacing.sm },
  multiline: { minHeight: 104, maxHeight: 200, textAlignVertical: 'top' },
});
